export const validation = {
  required: 'This is required.',
  invalid: 'This is not valid. Please check it.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  out_of_range: 'This is outside the allowed range.',
  incorrect: 'This is not correct.',
  nameTooLong: 'Use at most 200 characters.',
  textTooLong: 'Use at most 4,000 characters.',
};
