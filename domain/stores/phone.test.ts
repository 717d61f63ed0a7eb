import { formatPhone, parsePhone } from './phone';

describe('parsePhone', () => {
  it.each([
    '09876543210',
    '98765 43210',
    '+91 98765-43210',
    '0091 9876543210',
    '919876543210',
    ' (098765) 43210 ',
    '\u202a+91 98765 43210\u202c',
  ])('reads %j in India as +919876543210', (text) => {
    expect(parsePhone(text, 'IN')).toBe('+919876543210');
  });

  it.each(['+9112345678', '98765', 'call us', '', '9876543210 / 9876543211'])(
    'refuses %j',
    (text) => {
      expect(parsePhone(text, 'IN')).toBeNull();
    },
  );

  it('keeps the calling code of a number from another country', () => {
    expect(parsePhone('+44 131 228 3565', 'IN')).toBe('+441312283565');
  });

  it('refuses a national number when the country is unknown', () => {
    expect(parsePhone('09876543210', '')).toBeNull();
  });
});

describe('formatPhone', () => {
  it('groups the digits after the calling code', () => {
    expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
  });
});
