import type { validation as english } from '@/locales/en/validation';

export const validation: typeof english = {
  required: 'Diese Angabe ist erforderlich.',
  invalid: 'Diese Angabe ist ungültig. Bitte prüfen Sie sie.',
  too_short: 'Diese Angabe ist zu kurz.',
  too_long: 'Diese Angabe ist zu lang.',
  out_of_range: 'Dieser Wert liegt außerhalb des erlaubten Bereichs.',
  incorrect: 'Diese Angabe stimmt nicht.',
  nameTooLong: 'Verwenden Sie höchstens 200 Zeichen.',
  textTooLong: 'Verwenden Sie höchstens 4.000 Zeichen.',
};
