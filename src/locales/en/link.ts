export const link = {
  verdict: {
    safe: 'Looks safe',
    caution: 'Caution',
    danger: 'Danger',
  },
  finding: {
    NOT_HTTPS: {
      title: 'Not encrypted',
      detail: 'It does not use https, so others can read or change the page.',
    },
    IP_HOST: {
      title: 'Number instead of a name',
      detail: 'It leads to the bare IP address {{host}}.',
    },
    PUNYCODE: {
      title: 'International letters',
      detail: 'The name has letters beyond a to z. Its real spelling is {{host}}.',
    },
    MIXED_SCRIPT: {
      title: 'Look-alike letters',
      detail: 'The name uses letters that only look like Latin ones.',
    },
    USERINFO_DECEPTION: {
      title: 'Decoy name',
      detail: 'It shows {{decoy}}, but the site is {{site}}.',
    },
    DEEP_SUBDOMAIN: {
      title: 'Very long name',
      detail: 'Many parts stand in front of the real site, {{site}}.',
    },
    SHORTENER: {
      title: 'Shortened link',
      detail: '{{site}} hides the final destination, which can change at any time.',
    },
    RISKY_TLD: {
      title: 'Often abused ending',
      detail: 'Names that end in .{{ending}} are often used for fraud.',
    },
    UNPARSEABLE: {
      title: 'Broken address',
      detail: 'This is not a valid address, so its destination is unknown.',
    },
    RUNS_CODE: {
      title: 'Runs code or reads files',
      detail: 'A {{scheme}} link acts on your device instead of opening a site.',
    },
    DISGUISED_HOST: {
      title: 'Disguised name',
      detail: 'Hidden characters or backslashes mask the real site, {{host}}.',
    },
    NESTED_REDIRECTS: {
      title: 'Buried destination',
      detail: 'It is wrapped in more redirects than any honest link.',
    },
    BRAND_DOMAIN: {
      title: 'Poses as another site',
      detail: 'It starts like {{brand}}, but this site is {{site}}.',
    },
    BRAND_LOOKALIKE: {
      title: 'Copy of a known name',
      detail: 'Looks like {{brand}}, but this site is {{site}}.',
    },
    BRAND_NAME: {
      title: 'Borrowed brand name',
      detail: 'It uses the name of {{brand}}, but this site is {{site}}.',
    },
    BRAND_TYPO: {
      title: 'Misspelt brand name',
      detail: 'Looks like {{brand}}, but this site is {{site}}.',
    },
    BRAND_IN_PATH: {
      title: 'Brand on a free site',
      detail: 'The page is named after {{brand}}, but anyone could have made {{site}}.',
    },
    HIDDEN_CHARACTERS: {
      title: 'Odd characters',
      detail: 'The link holds invisible characters or backslashes.',
    },
    DOWNLOAD: {
      title: 'Downloads a program',
      detail: '{{file}} would install from outside an app store.',
    },
    ANONYMOUS_PAGE: {
      title: 'Page without an owner',
      detail: 'It lies in a public file store, where anyone can put a page.',
    },
    PLANTED_PAGE: {
      title: 'Page in an odd place',
      detail: 'It lies in a system folder of {{site}}, as pages do after a break-in.',
    },
    NEAR_MISS: {
      title: 'Almost a site you know',
      detail: 'You have opened {{known}} before, but this is {{site}}.',
    },
    SUSPICIOUS_HOST: {
      title: 'Name typical of phishing',
      detail: '{{host}} resembles the names of reported phishing sites. This is an estimate.',
    },
  },
} as const;
