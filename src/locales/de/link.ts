import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = {
  verdict: {
    safe: 'Wirkt sicher',
    caution: 'Vorsicht',
    danger: 'Gefahr',
  },
  finding: {
    NOT_HTTPS: {
      title: 'Nicht verschlüsselt',
      detail: 'Ohne https können andere die Seite mitlesen oder verändern.',
    },
    IP_HOST: {
      title: 'Nummer statt Name',
      detail: 'Der Link führt zur bloßen IP-Adresse {{host}}.',
    },
    PUNYCODE: {
      title: 'Internationale Zeichen',
      detail: 'Der Name enthält Zeichen außer a bis z. Tatsächlich lautet er {{host}}.',
    },
    MIXED_SCRIPT: {
      title: 'Täuschend ähnliche Zeichen',
      detail: 'Der Name nutzt Zeichen, die nur wie lateinische aussehen.',
    },
    USERINFO_DECEPTION: {
      title: 'Vorgeschobener Name',
      detail: 'Zu sehen ist {{decoy}}, die Seite ist aber {{site}}.',
    },
    DEEP_SUBDOMAIN: {
      title: 'Sehr langer Name',
      detail: 'Vor der eigentlichen Seite {{site}} stehen viele Namensteile.',
    },
    SHORTENER: {
      title: 'Kurzlink',
      detail: '{{site}} verbirgt das Ziel, das sich jederzeit ändern kann.',
    },
    RISKY_TLD: {
      title: 'Oft missbrauchte Endung',
      detail: 'Namen auf .{{ending}} werden oft für Betrug genutzt.',
    },
    UNPARSEABLE: {
      title: 'Ungültige Adresse',
      detail: 'Die Adresse ist fehlerhaft, ihr Ziel daher unbekannt.',
    },
    RUNS_CODE: {
      title: 'Führt Code aus oder liest Dateien',
      detail: 'Ein {{scheme}}-Link wirkt auf Ihr Gerät, statt eine Seite zu öffnen.',
    },
    DISGUISED_HOST: {
      title: 'Getarnter Name',
      detail: 'Versteckte Zeichen oder Backslashes tarnen die echte Seite {{host}}.',
    },
    NESTED_REDIRECTS: {
      title: 'Verschachteltes Ziel',
      detail: 'Der Link enthält mehr Weiterleitungen als jeder ehrliche.',
    },
    BRAND_DOMAIN: {
      title: 'Gibt sich als andere Seite aus',
      detail: 'Beginnt wie {{brand}}, die Seite ist aber {{site}}.',
    },
    BRAND_LOOKALIKE: {
      title: 'Kopie eines bekannten Namens',
      detail: 'Sieht aus wie {{brand}}, die Seite ist aber {{site}}.',
    },
    BRAND_NAME: {
      title: 'Fremder Markenname',
      detail: 'Nutzt den Namen von {{brand}}, die Seite ist aber {{site}}.',
    },
    BRAND_TYPO: {
      title: 'Markenname mit Tippfehler',
      detail: 'Sieht aus wie {{brand}}, die Seite ist aber {{site}}.',
    },
    BRAND_IN_PATH: {
      title: 'Marke auf Gratis-Seite',
      detail: 'Die Seite ist nach {{brand}} benannt, doch {{site}} kann jeder anlegen.',
    },
    HIDDEN_CHARACTERS: {
      title: 'Auffällige Zeichen',
      detail: 'Der Link enthält unsichtbare Zeichen oder Backslashes.',
    },
    DOWNLOAD: {
      title: 'Lädt ein Programm',
      detail: '{{file}} würde am App-Store vorbei installiert.',
    },
    ANONYMOUS_PAGE: {
      title: 'Seite ohne Betreiber',
      detail: 'Sie liegt in einem öffentlichen Dateispeicher, den jeder nutzen kann.',
    },
    PLANTED_PAGE: {
      title: 'Seite an ungewöhnlichem Ort',
      detail: 'Sie liegt in einem Systemordner von {{site}}, wie oft nach einem Einbruch.',
    },
    NEAR_MISS: {
      title: 'Fast eine bekannte Seite',
      detail: 'Sie haben schon {{known}} geöffnet, dies ist aber {{site}}.',
    },
    SUSPICIOUS_HOST: {
      title: 'Für Phishing typischer Name',
      detail: '{{host}} ähnelt gemeldeten Phishing-Seiten. Das ist eine Schätzung.',
    },
  },
};
