import type { scan as en } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof en> = {
  intro: {
    title: '열기 전에 코드가 어디로 연결되는지 확인하세요',
    text: '카메라는 이 기기에서 코드를 읽는 데만 사용해요. 영상을 저장하거나 전송하지 않아요.',
    continue: '계속',
    fromPhoto: '사진에서 스캔하기',
  },
  denied: {
    title: '카메라 권한이 꺼져 있어요',
    text: '카메라로 스캔하려면 시스템 설정에서 허용해 주세요. 사진과 스크린샷은 권한 없이도 읽을 수 있어요.',
    openSettings: '시스템 설정 열기',
    settingsFailed: '여기서는 설정을 열 수 없어요. 기기나 브라우저 설정에서 카메라를 허용해 주세요.',
  },
  noCamera: { title: '카메라를 찾을 수 없어요', text: '사진과 스크린샷에 있는 코드는 읽을 수 있어요.' },
  cameraError: { title: '카메라가 멈췄어요', text: '다른 앱에서 사용 중일 수 있어요.', retry: '다시 시도' },
  offline: '오프라인',
  hint: '코드를 비춰 주세요',
  torch: '손전등',
  fromPhotos: '사진에서',
  picture: {
    reading: '코드를 찾는 중…',
    NOT_FOUND: '이 이미지에서 코드를 찾지 못했어요',
    UNREADABLE_IMAGE: '파일이 손상되었거나 이미지가 아니에요.',
    TOO_LARGE: '이미지가 너무 커요. 최대 {{megapixels}}메가픽셀까지 읽을 수 있어요.',
    pickFailed: '사진 선택 화면을 열지 못했어요.',
  },
  choose: {
    title_one: '코드 {{count}}개를 찾았어요',
    title_other: '코드 {{count}}개를 찾았어요',
    subtitle: '원하는 코드를 선택하세요',
  },
  batch: {
    toggle: '연속',
    title: '연속 스캔',
    hint: '코드를 차례로 비춰 주세요',
    count_one: '코드 {{count}}개',
    count_other: '코드 {{count}}개',
    review_one: '코드 {{count}}개 보기',
    review_other: '코드 {{count}}개 보기',
    finish: '연속 스캔 끝내기',
  },
  check: {
    title: '링크 검사',
    field: '링크',
    paste: '붙여넣기',
    submit: '검사',
    note: '주소만 검사해요. 아무것도 열거나 보내지 않아요.',
    empty: '먼저 링크를 입력하거나 붙여넣어 주세요.',
    tooLong: '텍스트가 너무 길어요. 최대 {{limit}}자까지 가능해요.',
  },
};
