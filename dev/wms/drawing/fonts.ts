import {GlobalFonts} from '@napi-rs/canvas';

function registerFont(fontName: string): string {
  GlobalFonts.registerFromPath(
    `node_modules/pretendard-std/dist/public/static/${fontName}.otf`,
    fontName,
  );
  return fontName;
}

export const LEGEND_FONT = `15px ${registerFont('PretendardStd-Regular')}`;
export const MAP_LABEL_FONT = `11px ${registerFont('PretendardStd-SemiBold')}`;
