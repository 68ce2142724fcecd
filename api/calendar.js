// TODO
export const calendar = {};
