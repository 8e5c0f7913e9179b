import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = {
  verdict: {
    safe: '安全そうです',
    caution: '注意',
    danger: '危険',
  },
  finding: {
    NOT_HTTPS: {
      title: '暗号化なし',
      detail: 'httpsではないため、第三者がページを盗み見たり書き換えたりできます。',
    },
    IP_HOST: {
      title: '名前ではなく数字',
      detail: 'IPアドレス {{host}} に直接つながります。',
    },
    PUNYCODE: {
      title: '国際化ドメイン',
      detail: 'a〜z以外の文字を含みます。実際の表記は {{host}} です。',
    },
    MIXED_SCRIPT: {
      title: '紛らわしい文字',
      detail: 'アルファベットに似せた別の文字が使われています。',
    },
    USERINFO_DECEPTION: {
      title: 'おとりの名前',
      detail: '{{decoy}} と書かれていますが、実際のサイトは {{site}} です。',
    },
    DEEP_SUBDOMAIN: {
      title: '長すぎる名前',
      detail: '実際のサイト {{site}} の前に多くの名前が並んでいます。',
    },
    SHORTENER: {
      title: '短縮リンク',
      detail: '{{site}} が最終的な行き先を隠しています。行き先はいつでも変更できます。',
    },
    RISKY_TLD: {
      title: '悪用の多いドメイン',
      detail: '.{{ending}} で終わる名前は詐欺によく使われます。',
    },
    UNPARSEABLE: {
      title: '無効なアドレス',
      detail: '正しいアドレスではないため、行き先が分かりません。',
    },
    RUNS_CODE: {
      title: 'コード実行やファイル読み取り',
      detail: '{{scheme}} リンクはサイトを開かず、端末上で動作します。',
    },
    DISGUISED_HOST: {
      title: '偽装された名前',
      detail: '見えない文字などで実際のサイト {{host}} を隠しています。',
    },
    NESTED_REDIRECTS: {
      title: '多重の転送',
      detail: '通常ではありえない回数の転送が重ねられています。',
    },
    BRAND_DOMAIN: {
      title: '別サイトへのなりすまし',
      detail: '{{brand}} のように始まりますが、実際は {{site}} です。',
    },
    BRAND_LOOKALIKE: {
      title: '有名サイトの模倣',
      detail: '{{brand}} に見えますが、実際は {{site}} です。',
    },
    BRAND_NAME: {
      title: 'ブランド名の借用',
      detail: '{{brand}} の名前を使っていますが、実際は {{site}} です。',
    },
    BRAND_TYPO: {
      title: 'ブランド名のつづり違い',
      detail: '{{brand}} に似ていますが、実際は {{site}} です。',
    },
    BRAND_IN_PATH: {
      title: '無料サイト上のブランド名',
      detail: '{{brand}} を名乗っていますが、{{site}} は誰でも作れるサイトです。',
    },
    HIDDEN_CHARACTERS: {
      title: '不自然な文字',
      detail: '見えない文字やバックスラッシュが含まれています。',
    },
    DOWNLOAD: {
      title: 'プログラムのダウンロード',
      detail: '{{file}} はアプリストアを通さずにインストールされます。',
    },
    ANONYMOUS_PAGE: {
      title: '運営者不明のページ',
      detail: '誰でもページを置ける公開ストレージ上にあります。',
    },
    PLANTED_PAGE: {
      title: '不自然な場所のページ',
      detail: '{{site}} のシステム用フォルダにあります。改ざんされたサイトによくある形です。',
    },
    NEAR_MISS: {
      title: '以前のサイトと酷似',
      detail: '以前開いたのは {{known}} ですが、これは {{site}} です。',
    },
    SUSPICIOUS_HOST: {
      title: 'フィッシングに多い名前',
      detail: '{{host}} は報告済みのフィッシングサイトの名前に似ています（推定）。',
    },
  },
};
