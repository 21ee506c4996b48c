export const NOTE = {summary: 'Talked it through', guidance: 'Rest'};

export const act = (person, call, action, body) =>
  person.post(`/api/calls/${call.id}/${action}`, body);

export const latestCall = async (person) =>
  (await person.get('/api/calls')).items[0];

// Takes a waiting call (by default a new care call) to in_call.
export const connectCall = async (member, staff, waiting) => {
  const call = waiting ?? (await member.post('/api/calls', {kind: 'care'}));
  await act(staff, call, 'accept');
  return act(member, call, 'join');
};

export const recordOf = (reader, member = reader) =>
  reader.get(`/api/members/${member.id}/record`);
