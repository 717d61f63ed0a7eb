export const legal = {};

export const legalRefusals = {};
