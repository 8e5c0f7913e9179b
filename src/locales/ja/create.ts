import type { create as en } from '../en/create';
import type { Translation } from '../translation';

export const create: Translation<typeof en> = {
  template: 'コードの種類',
  preview: 'コードのプレビュー',
  waiting: 'ここにコードが表示されます',
  tooLong: 'QRコードの上限（{{limit}}バイト）を超えています。',
  saveToPhotos: '写真に保存',
  saveToHistory: '履歴に保存',
  savedToPhotos: '写真に保存しました',
  savedToHistory: '履歴に保存しました',
  photosDenied: '写真への追加が許可されていません。共有は使えます。',
  failed: '画像を保存または共有できませんでした。',
  unreadable: '読み取り結果が一致しないため中止しました。内容を少し変えてください。',
  error: {
    required: '入力してください。',
    text: '2,000文字以内で入力してください。',
    ssid: 'ネットワーク名は32バイト以内です。',
    wpa: '8〜63文字、または16進数64桁で入力してください。',
    sae: '8〜63文字で入力してください。',
    wep: '5・13・26文字、または16進数10桁で入力してください。',
    email: 'name@example.com の形式で入力してください。',
    phone: '数字、+、空白、ハイフン、ドット、かっこで3〜20文字にしてください。',
  },
};
