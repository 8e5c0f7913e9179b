import type { create as en } from '../en/create';
import type { Translation } from '../translation';

export const create: Translation<typeof en> = {
  template: 'Art des Codes',
  preview: 'Vorschau Ihres Codes',
  waiting: 'Hier erscheint Ihr Code',
  tooLong: 'Zu lang für einen QR-Code: Er fasst {{limit}} Bytes.',
  saveToPhotos: 'In Fotos sichern',
  saveToHistory: 'In den Verlauf',
  savedToPhotos: 'In Fotos gesichert',
  savedToHistory: 'Im Verlauf gespeichert',
  photosDenied: 'Die App darf keine Fotos hinzufügen. Teilen geht trotzdem.',
  failed: 'Das Bild ließ sich nicht sichern oder teilen.',
  unreadable: 'Der Code ließ sich nicht identisch zurücklesen und wurde nicht verwendet. Ändern Sie den Text leicht.',
  error: {
    required: 'Bitte ausfüllen.',
    text: 'Höchstens 2.000 Zeichen.',
    ssid: 'Ein Netzwerkname hat höchstens 32 Bytes.',
    wpa: '8 bis 63 Zeichen oder 64 Hex-Ziffern.',
    sae: '8 bis 63 Zeichen.',
    wep: '5, 13 oder 26 Zeichen oder 10 Hex-Ziffern.',
    email: 'Geben Sie eine Adresse wie name@example.com ein.',
    phone: '3 bis 20 Zeichen: Ziffern, +, Leerzeichen, Striche, Punkte oder Klammern.',
  },
};
