import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = {
  verdict: {
    safe: 'Semble sûr',
    caution: 'Prudence',
    danger: 'Danger',
  },
  finding: {
    NOT_HTTPS: {
      title: 'Non chiffré',
      detail: 'Sans https, d’autres peuvent lire ou modifier la page.',
    },
    IP_HOST: {
      title: 'Un numéro au lieu d’un nom',
      detail: 'Il mène à la simple adresse IP {{host}}.',
    },
    PUNYCODE: {
      title: 'Caractères internationaux',
      detail: 'Le nom contient d’autres lettres que a à z. Il s’écrit en réalité {{host}}.',
    },
    MIXED_SCRIPT: {
      title: 'Lettres trompeuses',
      detail: 'Le nom utilise des lettres qui imitent les lettres latines.',
    },
    USERINFO_DECEPTION: {
      title: 'Nom leurre',
      detail: 'Il affiche {{decoy}}, mais le site est {{site}}.',
    },
    DEEP_SUBDOMAIN: {
      title: 'Nom très long',
      detail: 'De nombreux éléments précèdent le vrai site, {{site}}.',
    },
    SHORTENER: {
      title: 'Lien raccourci',
      detail: '{{site}} masque la destination, qui peut changer à tout moment.',
    },
    RISKY_TLD: {
      title: 'Extension à risque',
      detail: 'Les noms en .{{ending}} servent souvent à la fraude.',
    },
    UNPARSEABLE: {
      title: 'Adresse invalide',
      detail: 'L’adresse est incorrecte : sa destination est inconnue.',
    },
    RUNS_CODE: {
      title: 'Exécute du code ou lit des fichiers',
      detail: 'Un lien {{scheme}} agit sur votre appareil au lieu d’ouvrir un site.',
    },
    DISGUISED_HOST: {
      title: 'Nom déguisé',
      detail: 'Des caractères cachés ou des barres inverses masquent le vrai site, {{host}}.',
    },
    NESTED_REDIRECTS: {
      title: 'Destination enfouie',
      detail: 'Il enchaîne plus de redirections qu’aucun lien honnête.',
    },
    BRAND_DOMAIN: {
      title: 'Se fait passer pour un autre',
      detail: 'Il commence comme {{brand}}, mais ce site est {{site}}.',
    },
    BRAND_LOOKALIKE: {
      title: 'Imitation d’un nom connu',
      detail: 'Ressemble à {{brand}}, mais ce site est {{site}}.',
    },
    BRAND_NAME: {
      title: 'Nom de marque emprunté',
      detail: 'Il reprend le nom de {{brand}}, mais ce site est {{site}}.',
    },
    BRAND_TYPO: {
      title: 'Nom de marque déformé',
      detail: 'Ressemble à {{brand}}, mais ce site est {{site}}.',
    },
    BRAND_IN_PATH: {
      title: 'Marque sur un site gratuit',
      detail: 'La page porte le nom de {{brand}}, mais n’importe qui a pu créer {{site}}.',
    },
    HIDDEN_CHARACTERS: {
      title: 'Caractères inhabituels',
      detail: 'Le lien contient des caractères invisibles ou des barres inverses.',
    },
    DOWNLOAD: {
      title: 'Télécharge un programme',
      detail: '{{file}} s’installerait hors d’une boutique d’applications.',
    },
    ANONYMOUS_PAGE: {
      title: 'Page sans propriétaire',
      detail: 'Elle se trouve dans un stockage public, ouvert à tous.',
    },
    PLANTED_PAGE: {
      title: 'Page mal placée',
      detail: 'Elle se trouve dans un dossier système de {{site}}, comme après un piratage.',
    },
    NEAR_MISS: {
      title: 'Presque un site connu',
      detail: 'Vous avez déjà ouvert {{known}}, mais ceci est {{site}}.',
    },
    SUSPICIOUS_HOST: {
      title: 'Nom typique de l’hameçonnage',
      detail: '{{host}} ressemble aux sites frauduleux signalés. C’est une estimation.',
    },
  },
};
