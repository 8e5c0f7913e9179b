import type { scan as en } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en> = {
  intro: {
    title: 'Voyez où mène un code avant de l’ouvrir',
    text: 'La caméra ne fait que lire les codes, sur cet appareil. Aucune image n’est enregistrée ni envoyée.',
    continue: 'Continuer',
    fromPhoto: 'Scanner plutôt une photo',
  },
  denied: {
    title: 'La caméra est désactivée pour cette app',
    text: 'Autorisez la caméra dans les réglages pour scanner en direct. Les photos et captures fonctionnent sans elle.',
    openSettings: 'Ouvrir les réglages',
    settingsFailed:
      'Impossible d’ouvrir les réglages d’ici. Autorisez la caméra dans ceux de l’appareil ou du navigateur.',
  },
  noCamera: {
    title: 'Aucune caméra trouvée',
    text: 'Vous pouvez tout de même lire les codes de vos photos et captures.',
  },
  cameraError: { title: 'La caméra s’est arrêtée', text: 'Une autre app l’utilise peut-être.', retry: 'Réessayer' },
  offline: 'HORS LIGNE',
  hint: 'Visez un code',
  torch: 'Lampe',
  fromPhotos: 'Photos',
  picture: {
    reading: 'Recherche de codes…',
    NOT_FOUND: 'Aucun code trouvé dans cette image',
    UNREADABLE_IMAGE: 'Ce fichier est endommagé ou n’est pas une image.',
    TOO_LARGE: 'Cette image est trop grande. La limite est de {{megapixels}} mégapixels.',
    pickFailed: 'Impossible d’ouvrir le sélecteur de photos.',
  },
  choose: { title_one: '{{count}} code trouvé', title_other: '{{count}} codes trouvés', subtitle: 'Choisissez le bon' },
  batch: {
    toggle: 'En série',
    title: 'Série',
    hint: 'Scannez les codes à la suite',
    count_one: '{{count}} code',
    count_other: '{{count}} codes',
    review_one: 'Voir {{count}} code',
    review_other: 'Voir les {{count}} codes',
    finish: 'Terminer la série',
  },
  check: {
    title: 'Vérifier un lien',
    field: 'Lien',
    paste: 'Coller',
    submit: 'Vérifier',
    note: 'Seule l’adresse est vérifiée. Rien n’est ouvert ni envoyé.',
    empty: 'Saisissez ou collez d’abord un lien.',
    tooLong: 'Ce texte est trop long. La limite est de {{limit}} caractères.',
  },
};
