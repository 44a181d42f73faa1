import type { errors as english } from '@/locales/en/errors';

export const errors: typeof english = {
  malformed_request:
    'Der Server konnte die Daten nicht lesen. Aktualisieren Sie die App und versuchen Sie es erneut.',
  unauthorized: 'Sie wurden abgemeldet. Melden Sie sich erneut an, es geht nichts verloren.',
  invalid_credentials:
    'E-Mail-Adresse oder Passwort ist falsch. Prüfen Sie beides oder nutzen Sie einen Anmeldelink.',
  forbidden:
    'Ihre Rolle auf dieser Baustelle erlaubt das nicht. Fragen Sie die Bauleitung und versuchen Sie es erneut.',
  not_found:
    'Der Eintrag existiert nicht mehr oder Sie gehören nicht mehr zum Team der Baustelle. Fragen Sie die Bauleitung.',
  client_id_conflict:
    'Auf dem Server liegt bereits eine andere Fassung dieses Eintrags. Erfassen Sie ihn neu.',
  red_defect_open: 'Ein roter Mangel ist noch offen. Beheben Sie ihn und prüfen Sie das Gerüst dann erneut.',
  email_taken: 'Mit dieser E-Mail-Adresse gibt es bereits ein Konto. Melden Sie sich stattdessen an.',
  already_member: 'Diese Person gehört bereits zum Team. Ihre Rolle können Sie in der Teamliste ändern.',
  payload_too_large:
    'Die Daten sind zu groß zum Senden. Kürzen Sie den Text oder verwenden Sie ein kleineres Foto.',
  validation_failed: 'Einige Angaben wurden nicht angenommen. Prüfen Sie sie und versuchen Sie es erneut.',
  invalid_code:
    'Dieser Code ist falsch, verbraucht oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
  profile_required: 'Geben Sie Name, Firma und Rolle an, um Ihr Konto fertig einzurichten.',
  invitation_email_mismatch:
    'Diese Einladung gilt für eine andere E-Mail-Adresse. Melden Sie sich mit dieser an oder bitten Sie um eine neue Einladung.',
  invalid_image:
    'Diese Datei ist kein lesbares Foto. Nehmen Sie ein anderes auf oder wählen Sie ein anderes aus.',
  image_too_large: 'Dieses Foto ist zu groß. Verwenden Sie eines mit höchstens 10 MB und 40 Megapixeln.',
  site_limit_reached:
    'Ein Konto kann höchstens 500 Baustellen haben. Verlassen Sie eine, die Sie nicht mehr brauchen.',
  scaffold_limit_reached:
    'Eine Baustelle kann höchstens 1.000 Gerüste haben. Legen Sie für weitere eine neue Baustelle an.',
  rate_limited: 'Zu viele Versuche. Warten Sie einige Minuten und versuchen Sie es erneut.',
  internal_error: 'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es gleich noch einmal.',
  unavailable: 'Der Server ist gerade nicht verfügbar. Versuchen Sie es später erneut.',
  network: 'Der Server ist nicht erreichbar. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  storage_full:
    'Der Speicher dieses Telefons ist voll, daher wurde nichts gespeichert. Geben Sie Speicher frei und versuchen Sie es erneut.',
  dependency_failed:
    'Dieser Eintrag hängt von einem früheren ab, der nicht angenommen wurde. Senden Sie zuerst diesen erneut.',
  photo_missing:
    'Das Foto ist nicht mehr auf diesem Telefon. Melden Sie den Mangel mit einem neuen Foto erneut.',
  photo_mismatch: 'Das Foto ist nicht unversehrt angekommen. Senden Sie es erneut.',
  unknown: 'Das hat nicht geklappt. Bitte versuchen Sie es erneut.',
};
