import type { scan as en } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en> = {
  intro: {
    title: 'Sehen, wohin ein Code führt, bevor er sich öffnet',
    text: 'Die Kamera liest nur Codes, und zwar auf diesem Gerät. Kein Bild wird aufgezeichnet oder hochgeladen.',
    continue: 'Weiter',
    fromPhoto: 'Stattdessen ein Foto scannen',
  },
  denied: {
    title: 'Die Kamera ist für diese App gesperrt',
    text: 'Erlauben Sie die Kamera in den Einstellungen, um live zu scannen. Fotos und Screenshots gehen auch ohne.',
    openSettings: 'Einstellungen öffnen',
    settingsFailed:
      'Die Einstellungen lassen sich von hier nicht öffnen. Erlauben Sie die Kamera im Gerät oder Browser.',
  },
  noCamera: { title: 'Keine Kamera gefunden', text: 'Codes aus Fotos und Screenshots können Sie trotzdem lesen.' },
  cameraError: {
    title: 'Die Kamera wurde beendet',
    text: 'Vielleicht nutzt sie gerade eine andere App.',
    retry: 'Erneut versuchen',
  },
  offline: 'OFFLINE',
  hint: 'Auf einen Code richten',
  torch: 'Licht',
  fromPhotos: 'Aus Fotos',
  picture: {
    reading: 'Codes werden gesucht …',
    NOT_FOUND: 'In diesem Bild wurde kein Code gefunden',
    UNREADABLE_IMAGE: 'Diese Datei ist beschädigt oder kein Bild.',
    TOO_LARGE: 'Dieses Bild ist zu groß. Die Grenze liegt bei {{megapixels}} Megapixeln.',
    pickFailed: 'Die Fotoauswahl ließ sich nicht öffnen.',
  },
  choose: {
    title_one: '{{count}} Code gefunden',
    title_other: '{{count}} Codes gefunden',
    subtitle: 'Wählen Sie einen aus',
  },
  batch: {
    toggle: 'Serie',
    title: 'Serie',
    hint: 'Einen Code nach dem anderen scannen',
    count_one: '{{count}} Code',
    count_other: '{{count}} Codes',
    review_one: '{{count}} Code ansehen',
    review_other: '{{count}} Codes ansehen',
    finish: 'Serie beenden',
  },
  check: {
    title: 'Link prüfen',
    field: 'Link',
    paste: 'Einfügen',
    submit: 'Prüfen',
    note: 'Nur die Adresse wird geprüft. Nichts wird geöffnet oder gesendet.',
    empty: 'Geben Sie zuerst einen Link ein.',
    tooLong: 'Dieser Text ist zu lang. Die Grenze liegt bei {{limit}} Zeichen.',
  },
};
