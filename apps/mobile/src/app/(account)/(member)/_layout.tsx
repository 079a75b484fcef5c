export { MemberLayout as default } from '../../../shell/member-layout.tsx';

/** A link to any screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };
