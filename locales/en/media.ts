export const media = {};

export const mediaRefusals = {};
