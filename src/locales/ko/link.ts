import type { link as en } from '../en/link';
import type { Translation } from '../translation';

export const link: Translation<typeof en> = {
  verdict: {
    safe: '안전해 보여요',
    caution: '주의',
    danger: '위험',
  },
  finding: {
    NOT_HTTPS: {
      title: '암호화되지 않음',
      detail: 'https가 아니어서 다른 사람이 페이지를 엿보거나 바꿀 수 있어요.',
    },
    IP_HOST: {
      title: '이름 대신 숫자 주소',
      detail: 'IP 주소({{host}})로 바로 연결돼요.',
    },
    PUNYCODE: {
      title: '다국어 도메인',
      detail: 'a~z 이외의 문자가 있어요. 실제 표기: {{host}}',
    },
    MIXED_SCRIPT: {
      title: '닮은꼴 문자',
      detail: '알파벳처럼 보이는 다른 문자가 쓰였어요.',
    },
    USERINFO_DECEPTION: {
      title: '미끼 이름',
      detail: '{{decoy}}처럼 보이지만 실제 사이트는 {{site}}예요.',
    },
    DEEP_SUBDOMAIN: {
      title: '지나치게 긴 이름',
      detail: '실제 사이트({{site}}) 앞에 이름이 많이 붙어 있어요.',
    },
    SHORTENER: {
      title: '단축 링크',
      detail: '{{site}} 뒤에 최종 주소가 숨겨져 있고, 언제든 바뀔 수 있어요.',
    },
    RISKY_TLD: {
      title: '악용이 잦은 도메인',
      detail: '.{{ending}} 도메인은 사기에 자주 쓰여요.',
    },
    UNPARSEABLE: {
      title: '잘못된 주소',
      detail: '올바른 주소가 아니어서 어디로 가는지 알 수 없어요.',
    },
    RUNS_CODE: {
      title: '코드 실행 또는 파일 접근',
      detail: '{{scheme}} 링크는 사이트를 여는 대신 기기에서 동작해요.',
    },
    DISGUISED_HOST: {
      title: '위장된 이름',
      detail: '숨은 문자나 역슬래시로 실제 사이트({{host}})를 가리고 있어요.',
    },
    NESTED_REDIRECTS: {
      title: '겹겹이 숨긴 주소',
      detail: '정상 링크보다 훨씬 많은 이동이 겹쳐 있어요.',
    },
    BRAND_DOMAIN: {
      title: '다른 사이트 사칭',
      detail: '{{brand}}처럼 시작하지만 실제로는 {{site}}예요.',
    },
    BRAND_LOOKALIKE: {
      title: '유명 사이트 모방',
      detail: '{{brand}}처럼 보이지만 실제로는 {{site}}예요.',
    },
    BRAND_NAME: {
      title: '브랜드 이름 차용',
      detail: '{{brand}}의 이름을 쓰지만 실제로는 {{site}}예요.',
    },
    BRAND_TYPO: {
      title: '철자가 다른 브랜드 이름',
      detail: '{{brand}}처럼 보이지만 실제로는 {{site}}예요.',
    },
    BRAND_IN_PATH: {
      title: '무료 사이트의 브랜드 이름',
      detail: '{{brand}}의 이름을 쓰지만 {{site}}는 누구나 만들 수 있어요.',
    },
    HIDDEN_CHARACTERS: {
      title: '이상한 문자',
      detail: '보이지 않는 문자나 역슬래시가 들어 있어요.',
    },
    DOWNLOAD: {
      title: '프로그램 다운로드',
      detail: '앱 스토어를 거치지 않고 설치되는 파일이에요: {{file}}',
    },
    ANONYMOUS_PAGE: {
      title: '운영자를 알 수 없는 페이지',
      detail: '누구나 올릴 수 있는 공개 저장소에 있어요.',
    },
    PLANTED_PAGE: {
      title: '이상한 위치의 페이지',
      detail: '{{site}}의 시스템 폴더에 있어요. 해킹된 사이트에서 흔한 형태예요.',
    },
    NEAR_MISS: {
      title: '전에 연 사이트와 비슷함',
      detail: '전에 연 곳은 {{known}}인데, 이곳은 {{site}}예요.',
    },
    SUSPICIOUS_HOST: {
      title: '피싱에 흔한 이름',
      detail: '{{host}}는 신고된 피싱 사이트의 이름과 비슷해요. 추정한 결과예요.',
    },
  },
};
