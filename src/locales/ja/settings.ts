import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  scanning: 'スキャン',
  saveHistory: {
    label: 'スキャンを履歴に保存',
    detail: '秘密の情報は保存しません',
  },
  haptics: {
    label: 'スキャン時に振動',
    detail: '軽く1回振動します',
  },
  autoOpenSafe: {
    label: '安全なリンクをすぐ開く',
    detail: 'カメラのみ。注意・危険では開きません',
  },
  language: '言語',
  systemLanguage: 'システムに合わせる',
  feedback: {
    label: 'フィードバックを送る',
    subject: 'Offline QR {{version}} へのフィードバック',
    copied: 'メールアプリが開かない場合のために、アドレスをコピーしました。',
  },
  about: 'Offline QR {{version}} について',
  privacy: {
    label: 'プライバシー',
    text: 'このアプリは通信を一切行いません。アカウント、広告、解析もありません。読み取りと確認はこの端末で行い、画像は残さず、履歴はバックアップされません。',
  },
  licences: 'オープンソースライセンス',
  saveFailed: '設定を保存できませんでした。アプリを閉じるまで有効です。',
};
