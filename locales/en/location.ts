export const location = {};

export const locationRefusals = {};
