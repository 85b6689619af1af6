export type CoverLayout = {
  /** The drawing's nominal size. It is scaled and cropped to fill its container. */
  width: number;
  height: number;
  /** The rectangle that the route is fitted into, clear of the text and buttons on the cover. */
  routeBox: { left: number; top: number; right: number; bottom: number };
  markerRadius: number;
  /** Whether text is drawn over the lower part of the cover. */
  hasTitleGradient: boolean;
};

/** The layouts that do not depend on the screen's size. */
export const COVER_LAYOUTS = {
  thumbnail: {
    width: 76,
    height: 76,
    routeBox: { left: 15, top: 15, right: 61, bottom: 61 },
    markerRadius: 2.5,
    hasTitleGradient: false,
  },
  postcard: {
    width: 124,
    height: 164,
    routeBox: { left: 26, top: 36, right: 98, bottom: 128 },
    markerRadius: 3.5,
    hasTitleGradient: false,
  },
  editor: {
    width: 350,
    height: 124,
    routeBox: { left: 60, top: 22, right: 290, bottom: 102 },
    markerRadius: 4,
    hasTitleGradient: false,
  },
  signIn: {
    width: 390,
    height: 330,
    routeBox: { left: 45, top: 90, right: 345, bottom: 190 },
    markerRadius: 4,
    hasTitleGradient: true,
  },
  signInCompact: {
    width: 390,
    height: 200,
    routeBox: { left: 250, top: 44, right: 358, bottom: 100 },
    markerRadius: 3.5,
    hasTitleGradient: true,
  },
} satisfies Record<string, CoverLayout>;
