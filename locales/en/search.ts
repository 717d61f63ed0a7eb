export const search = {};

export const searchRefusals = {};
