// TODO
export const photoPicker = {};
