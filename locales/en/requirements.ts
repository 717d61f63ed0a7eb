export const requirements = {};

export const requirementsRefusals = {};
