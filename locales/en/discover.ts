export const discover = {};

export const discoverRefusals = {};
