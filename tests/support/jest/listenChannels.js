// The Firestore emulator keeps the targets of a closed WebChannel, and reruns their queries at every
// write, which slows all later tests. This module records each channel, to remove its targets.

const fetchOnNewConnection = require('./fetchOnNewConnection');

const SESSION_ID_PATTERN = /\["c","([^"]+)"/;

/** By session ID: the channel's last request URL, and its JSON messages by their index. */
const channels = new Map();

function recordMessages(sessionId, url, body) {
  const messages = channels.get(sessionId)?.messages ?? [];
  const fields = new URLSearchParams(body);
  for (let index = 0; index < Number(fields.get('count')); index += 1) {
    messages[Number(fields.get('ofs')) + index] = fields.get(`req${index}___data__`);
  }
  channels.set(sessionId, { url, messages });
}

/** Records a POST to the listen channel. The response to a channel's first one names its session. */
function recordRequest(request, url, body) {
  const sessionId = url.searchParams.get('SID');
  if (sessionId) return recordMessages(sessionId, url, body);
  request.addEventListener('progress', () => {
    const newSessionId = SESSION_ID_PATTERN.exec(request.responseText)?.[1];
    if (newSessionId) recordMessages(newSessionId, url, body);
  });
}

function buildRemovals(messages) {
  const requests = messages.map((message) => JSON.parse(message));
  const removedIds = requests.map(({ removeTarget }) => removeTarget);
  return requests
    .filter(({ addTarget }) => addTarget && !removedIds.includes(addTarget.targetId))
    .map(({ database, addTarget }) =>
      JSON.stringify({ database, removeTarget: addTarget.targetId }),
    );
}

/** Repeats the earlier messages, because a channel waits for any that an aborted request lost. */
async function removeChannelTargets([sessionId, { url, messages }]) {
  const removals = buildRemovals(messages);
  if (removals.length === 0) return;
  const entries = [...messages, ...removals].map((data, index) => [`req${index}___data__`, data]);
  const body = new URLSearchParams([['count', entries.length], ['ofs', 0], ...entries]);

  // A test's proxy may be refusing connections.
  url.host = process.env.FIRESTORE_EMULATOR_HOST;
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  await fetchOnNewConnection(url, { method: 'POST', body });
}

async function removeAllTargets() {
  await Promise.all([...channels].map(removeChannelTargets));
  channels.clear();
}

module.exports = { recordRequest, removeAllTargets };
