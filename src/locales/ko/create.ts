import type { create as en } from '../en/create';
import type { Translation } from '../translation';

export const create: Translation<typeof en> = {
  template: '코드 종류',
  preview: '코드 미리보기',
  waiting: '여기에 코드가 나타나요',
  tooLong: 'QR 코드의 한도({{limit}}바이트)를 넘었어요.',
  saveToPhotos: '사진에 저장',
  saveToHistory: '기록에 저장',
  savedToPhotos: '사진에 저장했어요',
  savedToHistory: '기록에 저장했어요',
  photosDenied: '사진 추가 권한이 없어요. 공유는 사용할 수 있어요.',
  failed: '이미지를 저장하거나 공유하지 못했어요.',
  unreadable: '다시 읽은 내용이 달라서 사용하지 않았어요. 내용을 조금 바꿔 주세요.',
  error: {
    required: '입력해 주세요.',
    text: '2,000자 이내로 입력해 주세요.',
    ssid: '네트워크 이름은 32바이트까지예요.',
    wpa: '8~63자 또는 16진수 64자리로 입력해 주세요.',
    sae: '8~63자로 입력해 주세요.',
    wep: '5, 13, 26자 또는 16진수 10자리로 입력해 주세요.',
    email: 'name@example.com 형식으로 입력해 주세요.',
    phone: '숫자, +, 공백, 하이픈, 점, 괄호로 3~20자를 입력해 주세요.',
  },
};
