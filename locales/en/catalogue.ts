export const catalogue = {};

export const catalogueRefusals = {
  amount_required: 'Enter an amount.',
  amount_invalid: 'Write the amount as a number, such as 250 or 14.99.',
  amount_negative: 'The amount can’t be negative.',
  amount_ambiguous: 'This could be thousands or decimals. Write it like 2500 or 2.50.',
  amount_too_precise: 'Use at most 2 decimals.',
  amount_too_large: 'That amount is too large.',
};
