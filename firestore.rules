rules_version = '2';

// Only the functions reach Firestore, through the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
