export const bills = {};

export const billsRefusals = {};
