import type { scan as en } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en> = {
  intro: {
    title: '開く前に、コードの行き先を確認',
    text: 'カメラはこの端末上でコードを読み取るためだけに使います。映像の記録や送信は行いません。',
    continue: '続ける',
    fromPhoto: '写真からスキャンする',
  },
  denied: {
    title: 'カメラの使用がオフになっています',
    text: 'カメラでスキャンするには、システム設定で許可してください。写真やスクリーンショットはそのまま読み取れます。',
    openSettings: 'システム設定を開く',
    settingsFailed: 'ここからは設定を開けません。端末またはブラウザの設定でカメラを許可してください。',
  },
  noCamera: { title: 'カメラが見つかりません', text: '写真やスクリーンショットのコードは読み取れます。' },
  cameraError: { title: 'カメラが停止しました', text: 'ほかのアプリが使用中の可能性があります。', retry: '再試行' },
  offline: 'オフライン',
  hint: 'コードにかざしてください',
  torch: 'ライト',
  fromPhotos: '写真から',
  picture: {
    reading: 'コードを探しています…',
    NOT_FOUND: 'この画像にコードは見つかりませんでした',
    UNREADABLE_IMAGE: 'ファイルが壊れているか、画像ではありません。',
    TOO_LARGE: '画像が大きすぎます。上限は{{megapixels}}メガピクセルです。',
    pickFailed: '写真の選択画面を開けませんでした。',
  },
  choose: {
    title_one: 'コードが{{count}}件あります',
    title_other: 'コードが{{count}}件あります',
    subtitle: '1つ選んでください',
  },
  batch: {
    toggle: '連続',
    title: '連続スキャン',
    hint: '続けてスキャンできます',
    count_one: '{{count}}件',
    count_other: '{{count}}件',
    review_one: '{{count}}件を確認',
    review_other: '{{count}}件を確認',
    finish: '連続スキャンを終了',
  },
  check: {
    title: 'リンクを確認',
    field: 'リンク',
    paste: '貼り付け',
    submit: '確認',
    note: '確認するのはアドレスだけです。開いたり送信したりしません。',
    empty: 'リンクを入力するか貼り付けてください。',
    tooLong: 'テキストが長すぎます。上限は{{limit}}文字です。',
  },
};
