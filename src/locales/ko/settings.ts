import type { settings as en } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof en> = {
  scanning: '스캔',
  saveHistory: {
    label: '스캔을 기록에 저장',
    detail: '비밀 정보는 저장하지 않아요',
  },
  haptics: {
    label: '스캔할 때 진동',
    detail: '가볍게 한 번 울려요',
  },
  autoOpenSafe: {
    label: '안전한 링크 바로 열기',
    detail: '카메라로만. 주의나 위험일 때는 열지 않아요',
  },
  language: '언어',
  systemLanguage: '시스템 설정',
  feedback: {
    label: '의견 보내기',
    subject: 'Offline QR {{version}} 의견',
    copied: '메일 앱이 열리지 않을 때를 위해 주소를 복사했어요.',
  },
  about: 'Offline QR {{version}} 정보',
  privacy: {
    label: '개인정보 보호',
    text: '이 앱은 네트워크를 전혀 쓰지 않아요. 계정, 광고, 분석 도구도 없어요. 코드는 이 휴대폰에서 읽고 검사하며, 이미지는 남기지 않고 기록은 백업되지 않아요.',
  },
  licences: '오픈소스 라이선스',
  saveFailed: '설정을 저장하지 못했어요. 앱을 닫을 때까지만 적용돼요.',
};
