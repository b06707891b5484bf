export const airport = {
  picker: {
    field: 'Airport code, name or city',
    group: { home: 'Your home airport', major: 'Major airports', matches: 'Best matches' },
    none: { title: 'No airport found', body: 'Try its city, or a code such as LHR or EGLL.' },
  },
};
