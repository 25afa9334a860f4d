import {
  drawCityBackdrop,
  drawCoastBackdrop,
  drawKarstBackdrop,
  drawMountainBackdrop,
  drawRain,
  drawStudio,
  drawTrailBackdrop,
  drawWallBackdrop,
} from './backdrops';
import {
  AMBER,
  BLUE,
  CREAM,
  DAWN,
  DAY,
  DUSK,
  GOLDEN,
  GRAPHITE,
  GREEN,
  INK,
  LEATHER,
  MIST,
  ORANGE,
  OVERCAST,
  RED,
  SLATE,
  SUNSET,
  TEAL,
} from './colors';
import { drawBoots, drawGloves, drawJacket } from './gear';
import { drawHelmet } from './helmet';
import {
  createAdventureBike,
  createClassicBike,
  createNakedBike,
  createSportBike,
  type Motorcycle,
} from './motorcycles';
import { drawBrakeDisc, drawChainKit, drawExhaust, drawTopBox, drawTyreOnRim } from './parts';
import { drawCoffeeStall } from './props';
import { drawPortrait, drawRider, type Outfit } from './rider';
import {
  drawCoastalPass,
  drawGorge,
  drawKarstValley,
  drawRiceTerraces,
  drawSunsetCoast,
  drawTempleHills,
  drawVolcanoRoad,
} from './roadScenes';
import { createScooter, createUnderbone } from './scooters';
import { drawEllipse, drawLine, placeLayers, type Point } from './svg';
import { WHEEL_RADIUS } from './wheels';

const OUTFITS = {
  amber: { helmet: AMBER, stripe: INK, jacket: SLATE },
  white: { helmet: CREAM, stripe: RED, jacket: TEAL },
  red: { helmet: RED, stripe: CREAM, jacket: GRAPHITE },
  teal: { helmet: TEAL, stripe: CREAM, jacket: ORANGE },
  black: { helmet: GRAPHITE, stripe: AMBER, jacket: LEATHER },
  pink: { helmet: '#F4A6B0', stripe: CREAM, jacket: BLUE },
  blue: { helmet: BLUE, stripe: CREAM, jacket: RED },
  orange: { helmet: ORANGE, stripe: CREAM, jacket: GREEN },
} satisfies Record<string, Outfit>;

/** Stands a motorcycle's `layers` on the ground, centred on `groundPoint`. */
function placeOnGround(groundPoint: Point, scale: number, ...layers: string[]): string {
  return placeLayers(
    groundPoint,
    scale,
    drawEllipse([0, 0], [350, 15], INK, 0.35),
    placeLayers([-236, -WHEEL_RADIUS], 1, ...layers),
  );
}

/** The default size fits the square that the market's grid crops to. */
function drawParked(
  { drawing }: Motorcycle,
  groundPoint: Point = [600, 790],
  scale = 1.17,
): string {
  return placeOnGround(groundPoint, scale, drawing);
}

function drawRidden(
  { drawing, pose }: Motorcycle,
  outfit: Outfit,
  groundPoint: Point = [600, 796],
  scale = 0.98,
): string {
  const speedLines = drawLine(
    'M-150-150h-130M-170-90h-190M-150 40h-110M-20-330h-150',
    CREAM,
    6,
    0.55,
  );
  return placeOnGround(groundPoint, scale, speedLines, drawing, drawRider(pose, outfit));
}

export const PICTURE_DRAWERS = {
  road_hai_van: drawCoastalPass,
  road_coast_sunset: drawSunsetCoast,
  road_ma_pi_leng: drawGorge,
  road_quan_ba: drawKarstValley,
  road_thailand_1263_view: drawTempleHills,
  road_rice_terraces: drawRiceTerraces,
  road_volcano: drawVolcanoRoad,

  ride_cornering: () =>
    drawMountainBackdrop(DAWN) + drawRidden(createSportBike(BLUE, CREAM), OUTFITS.blue),
  ride_open_bend: () =>
    drawCoastBackdrop(DAY) +
    drawRidden(createNakedBike(ORANGE, CREAM), OUTFITS.red, [620, 796], -0.98),
  ride_mountain_view: () =>
    drawKarstBackdrop(DAWN) + drawRidden(createAdventureBike(RED, CREAM), OUTFITS.white),
  ride_adventure_mist: () =>
    drawMountainBackdrop(MIST) +
    drawRidden(createAdventureBike(AMBER, GRAPHITE), OUTFITS.teal, [600, 796], -0.95),
  ride_gravel: () =>
    drawTrailBackdrop(GOLDEN) + drawRidden(createAdventureBike(BLUE, CREAM), OUTFITS.blue),
  ride_trail_dusk: () =>
    drawTrailBackdrop(SUNSET) +
    drawRidden(createClassicBike(TEAL), OUTFITS.amber, [600, 796], -0.98),
  ride_wet_city: () =>
    drawCityBackdrop(DUSK) + drawRidden(createScooter(AMBER, INK), OUTFITS.white) + drawRain(),
  ride_group: () =>
    drawKarstBackdrop(DAY) +
    drawRidden(createScooter(CREAM, LEATHER), OUTFITS.pink, [230, 740], 0.5) +
    drawRidden(createNakedBike(AMBER, SLATE), OUTFITS.black, [980, 750], 0.52) +
    drawRidden(createAdventureBike(RED, CREAM), OUTFITS.red, [580, 826], 0.66),
  ride_coffee_stop: () =>
    drawMountainBackdrop(GOLDEN) +
    drawCoffeeStall([830, 720], 1.15) +
    drawParked(createClassicBike(GREEN), [430, 816], 0.85),

  bike_adventure_palms: () =>
    drawCoastBackdrop(DAWN) + drawParked(createAdventureBike(RED, GRAPHITE)),
  bike_adventure_rocks: () =>
    drawTrailBackdrop(DUSK) + drawParked(createAdventureBike(CREAM, BLUE)),
  bike_cafe_racer_road: () => drawMountainBackdrop(GOLDEN) + drawParked(createClassicBike(GREEN)),
  bike_dirt_road: () =>
    drawTrailBackdrop(GOLDEN) + drawParked(createAdventureBike('#5DB13C', CREAM)),
  bike_naked_dusk: () => drawCityBackdrop(SUNSET) + drawParked(createNakedBike(TEAL, CREAM)),
  bike_orange_blue_wall: () =>
    drawWallBackdrop('#5B9BD5', CREAM) + drawParked(createNakedBike(ORANGE, ORANGE)),
  bike_red_sport: () => drawKarstBackdrop(MIST) + drawParked(createSportBike(RED, CREAM)),
  bike_sport_mountains: () => drawMountainBackdrop(DAY) + drawParked(createSportBike(BLUE, AMBER)),
  bike_vintage_yellow: () =>
    drawWallBackdrop('#5FA8A0', LEATHER) + drawParked(createClassicBike(AMBER)),
  bike_white_orange_sport: () =>
    drawCityBackdrop(OVERCAST) + drawParked(createSportBike('#FAFAF8', ORANGE)),

  scooter_cub_coast: () => drawCoastBackdrop(DAY) + drawParked(createUnderbone('#27508F')),
  scooter_electric: () => drawCityBackdrop(DUSK) + drawParked(createScooter('#FAFAF8', GRAPHITE)),
  scooter_scoopy_red: () =>
    drawWallBackdrop('#F1D3C0', TEAL) + drawParked(createScooter(RED, LEATHER)),
  scooter_vespa_blue: () =>
    drawWallBackdrop('#F5BE4A', GREEN) + drawParked(createScooter(BLUE, LEATHER)),

  gear_helmet: () => drawStudio('#F5BE4A', placeLayers([-10, 40], 1.5, drawHelmet(GRAPHITE, RED))),
  gear_helmet_white: () =>
    drawStudio('#7FB5D9', placeLayers([10, 40], -1.5, drawHelmet('#FAFAF8', BLUE))),
  gear_leather_jacket: () => drawStudio('#9CC5B8', drawJacket(LEATHER, CREAM)),
  gear_touring_jacket: () => drawStudio('#F0B79A', drawJacket(SLATE, AMBER)),
  gear_gloves: () => drawStudio('#EBD5B0', drawGloves()),
  gear_boots: () => drawStudio('#A9BFDD', drawBoots()),

  part_exhaust: () => drawStudio('#E8896B', drawExhaust()),
  part_tyre: () => drawStudio('#8CC7C4', drawTyreOnRim()),
  part_top_box: () => drawStudio('#7FA889', drawTopBox()),
  part_chain_sprockets: () => drawStudio('#86AEDB', drawChainKit()),
  part_fork_brake_disc: () => drawStudio('#55707F', drawBrakeDisc()),

  avatar_1: () => drawPortrait('#2F7FC1', OUTFITS.amber, 1),
  avatar_2: () => drawPortrait('#F0705A', OUTFITS.white, -1),
  avatar_3: () => drawPortrait('#8CC7C4', OUTFITS.red, 1),
  avatar_4: () => drawPortrait('#F5BE4A', OUTFITS.teal, -1),
  avatar_5: () => drawPortrait('#E8A15C', OUTFITS.black, 1),
  avatar_6: () => drawPortrait('#4F9A8B', OUTFITS.pink, 1),
  avatar_7: () => drawPortrait('#F3CF8E', OUTFITS.blue, -1),
  avatar_8: () => drawPortrait('#6A5596', OUTFITS.orange, 1),
} satisfies Record<string, () => string>;

export type PictureSubject = keyof typeof PICTURE_DRAWERS;
