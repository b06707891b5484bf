const CLOCK_MOVES = {
  '1 min': 60,
  '5 min': 300,
  '16 min': 960,
  '1 hour': 3600,
  '1 day': 86_400,
  '4 days': 345_600,
};
const PURCHASE_OUTCOMES = { grant: 'Succeeds', cancel: 'Is cancelled', fail: 'Fails' };
const PRO_ENDINGS = { expire: 'Expire', refund: 'Refund' };

const element = (id) => document.getElementById(id);
const get = async (path) => (await fetch(path)).json();
const duration = (seconds) => (seconds < 90 ? `${seconds} s` : `${Math.round(seconds / 60)} min`);

async function post(path, body) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.error);
  return reply;
}

/** `act` answers with what to tell the developer. */
function addButton(groupId, label, act) {
  const button = element(groupId).appendChild(document.createElement('button'));
  button.textContent = label;
  button.onclick = async () => {
    button.disabled = true;
    element('status').value = 'Working…';
    element('status').value = await act().catch((error) => error.message);
    button.disabled = false;
  };
}

async function showTime() {
  const { nowS } = await get('/info');
  element('now').textContent = new Date(nowS * 1000).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
}

for (const [label, seconds] of Object.entries(CLOCK_MOVES)) {
  addButton('clock', label, async () => {
    await post('/controls/clock', { seconds });
    return `The clock moved on by ${label}.`;
  });
}
for (const [outcome, label] of Object.entries(PURCHASE_OUTCOMES)) {
  addButton('purchase', label, async () => {
    await post('/store/next-outcome', { outcome });
    return `The next purchase ${label.toLowerCase()}.`;
  });
}
for (const [how, label] of Object.entries(PRO_ENDINGS)) {
  addButton(
    'pro',
    label,
    async () => `Subscriptions ended: ${(await post('/controls/end-pro', { how })).ended}.`,
  );
}

const scenarios = await get('/controls/scenarios');
if (scenarios.length === 0)
  element('scenarios-note').textContent = 'Scenarios fly only in the simulated sky.';
for (const { name, title } of scenarios) {
  addButton('scenarios', title, async () => {
    const { callsign, registration, dueInS } = await post('/controls/scenarios', { name });
    return `${callsign} (${registration}) is under way, and needs about ${duration(dueInS)}.`;
  });
}

await showTime();
setInterval(showTime, 1000);
