// Which MaterialCommunityIcons glyph suits which words. The first row that matches wins, so the
// particular ("water heater") stands before the general ("water", "repair").
export type TintName = 'blue' | 'cyan' | 'green' | 'lime' | 'amber' | 'orange' | 'rose' | 'violet' | 'slate';

/** Phrases match whole words, in the singular or plural; one that ends in `*` matches any ending. */
type Row = readonly [glyph: string, tint: TintName, phrases: string];

export const glyphRows = [
  // Terms of a job, which say more than the thing that they are about.
  ['shield-check-outline', 'green', 'warranty, warranties, guarantee, insurance'],
  [
    'calendar-check-outline',
    'green',
    'plan, membership, agreement, subscription, yearly, annual, weekly, biweekly, monthly, recurring',
  ],
  ['file-certificate-outline', 'slate', 'permit, licence, license, engineering, drawing'],
  [
    'truck-outline',
    'violet',
    'haul*, delivery, disposal fee, trip, travel, dispatch, mobilization, move out, move in',
  ],
  ['delete-variant', 'orange', 'dumpster, debris, junk, trash, dump, waste'],
  ['sale', 'rose', 'discount, credit, rebate, coupon'],
  ['alarm-light-outline', 'rose', 'emergency, after hours, rush, overtime'],

  // Plumbing
  ['fire', 'amber', 'tankless, furnace, burner, ignit*, gas line, gas valve, fireplace, flame'],
  ['storage-tank', 'cyan', 'expansion tank, pressure tank, septic, cistern'],
  ['water-boiler', 'blue', 'water heater, hot water, boiler, chauffe eau, anode'],
  ['water-alert-outline', 'blue', 'leak*, flood, flooding, moisture, waterproof*'],
  ['toilet', 'cyan', 'toilet, bidet, urinal, wax ring, flapper, restroom'],
  ['shower-head', 'blue', 'shower*'],
  ['bathtub-outline', 'cyan', 'bathtub, tub'],
  ['sprinkler-variant', 'cyan', 'sprinkler, irrigation, drip line, drip system'],
  ['faucet', 'violet', 'faucet, tap, spigot, hose bib*, robinet'],
  ['countertop-outline', 'orange', 'countertop, counter, sink, vanity, quartz, granite, evier'],
  ['heat-pump-outline', 'orange', 'heat pump, thermopompe'],
  ['pump', 'blue', 'pump, sump, recirculat*, ejector'],
  ['water-check-outline', 'cyan', 'softener, water filt*, reverse osmosis, filtration, backflow'],
  ['pipe-valve', 'rose', 'valve, shut off, shutoff, regulator, prv'],
  ['cctv', 'slate', 'camera, security, surveillance'],
  ['pipe-leak', 'cyan', 'drain*, clog*, sewer, jetting, snake, auger, trap, rooter'],
  ['dishwasher', 'slate', 'dishwasher, disposer, garbage disposal, appliance'],
  [
    'pipe',
    'amber',
    'pipe, piping, repipe, pex, copper, pvc, fitting, supply line, water line, line set, tuyau',
  ],

  // Heating and cooling
  ['thermostat', 'orange', 'thermostat, zoning, zone control'],
  ['air-filter', 'green', 'filter, purifier, air cleaner, air quality, merv, uv, scrubber'],
  ['air-humidifier', 'cyan', 'humidifier, dehumidifier'],
  ['air-conditioner', 'blue', 'air condition*, ac, a c, mini split, ductless, air handler, seer*'],
  ['snowflake', 'cyan', 'refrigerant, freon, coil, cooling, snow, ice, de icing'],
  ['hvac', 'slate', 'condenser, compressor, duct*, register, hvac, blower'],
  ['radiator', 'rose', 'radiator, radiant, heater, heating, heated'],

  // Electrical
  ['ev-station', 'green', 'ev, charger, charging'],
  ['solar-power-variant-outline', 'amber', 'solar'],
  ['generator-portable', 'orange', 'generator, transfer switch, interlock'],
  ['ceiling-fan', 'cyan', 'ceiling fan'],
  ['fan', 'cyan', 'fan, vent, ventilat*, exhaust, venting, flue'],
  ['smoke-detector-variant', 'rose', 'smoke, carbon monoxide, detector, alarm, sensor'],
  ['doorbell-video', 'violet', 'doorbell'],
  ['flash-alert-outline', 'orange', 'surge, grounding, ground rod'],
  ['power-socket-us', 'blue', 'outlet, receptacle, gfci, gfi, usb'],
  ['light-switch', 'violet', 'switch, switches, dimmer'],
  ['light-recessed', 'amber', 'recessed, pot light, can light, downlight'],
  ['ceiling-light-outline', 'amber', 'chandelier, pendant, light fixture, sconce'],
  ['lightbulb-on-outline', 'amber', 'light, lighting, bulb, led, lamp, floodlight'],
  [
    'meter-electric-outline',
    'slate',
    'subpanel, breaker, meter, amp, load center, main panel, electrical panel, panel upgrade',
  ],
  [
    'cable-data',
    'orange',
    'wire, wiring, rewir*, cable, circuit, conduit, romex, ethernet, capacitor, contactor',
  ],

  // Painting
  ['palette-outline', 'rose', 'color, colour, accent'],
  ['wallpaper', 'violet', 'wallpaper, wallcovering'],
  ['spray', 'orange', 'spray*, lacquer, epoxy, texture, popcorn'],
  ['brush-variant', 'amber', 'stain, staining, varnish, trim, baseboard, molding, moulding, touch up'],
  ['format-color-fill', 'blue', 'primer, prime, priming, sealer, sealant, sealing, caulk*'],
  ['format-paint', 'violet', 'paint*, repaint*, coat, peinture'],

  // Cleaning
  ['water-outline', 'blue', 'pressure wash*, power wash*, soft wash*'],
  ['vacuum-outline', 'violet', 'vacuum*, carpet clean*, steam*'],
  ['sofa-outline', 'rose', 'upholstery, sofa, furniture, couch'],
  ['fridge-outline', 'cyan', 'fridge, refrigerator, freezer'],
  ['stove', 'orange', 'oven, stove, range, cooktop'],
  ['washing-machine', 'blue', 'laundry, washer, dryer, linen'],
  ['spray-bottle', 'green', 'disinfect*, sanitiz*, mold, mould, supplies, odor, odour'],
  ['paw', 'amber', 'pet'],

  // Roofing and exteriors
  ['weather-pouring', 'blue', 'gutter, downspout, eavestrough, storm'],
  [
    'layers-triple-outline',
    'cyan',
    'underlayment, membrane, insulation, felt, sheathing, decking, plywood, subfloor',
  ],
  ['angle-acute', 'slate', 'flashing, drip edge, fascia, soffit, ridge, valley'],
  ['home-roof', 'orange', 'roof*, reroof*, shingle, tear off, standing seam, attic'],
  ['window-closed-variant', 'cyan', 'window, skylight, glass, screen, blind'],
  ['garage-variant', 'slate', 'garage, shed, carport'],
  ['lock-outline', 'violet', 'lock, deadbolt, rekey*, hardware'],
  ['door', 'amber', 'door, doorway'],
  ['fence', 'orange', 'fence, fencing, gate, railing'],
  ['stairs', 'violet', 'stair*, step, deck, porch, pergola, ramp'],
  ['wall', 'rose', 'brick, masonry, chimney, retaining, stone, stucco, block'],
  [
    'texture-box',
    'slate',
    'concrete, paver, patio, driveway, walkway, gravel, asphalt, foundation, slab, footing',
  ],

  // Landscaping
  ['mower', 'lime', 'mow*, edging'],
  ['grass', 'green', 'lawn, sod, grass, turf, aerat*, overseed*, seed*'],
  ['tree-outline', 'green', 'tree, stump, prun*, hedge, shrub'],
  ['flower-tulip-outline', 'rose', 'flower, perennial, garden, planter'],
  ['sprout-outline', 'lime', 'plant*, fertiliz*, weed*, landscap*'],
  ['leaf', 'orange', 'leaf, leaves, fall clean*, spring clean*, yard'],
  ['shovel', 'amber', 'mulch*, soil, topsoil, compost, grading, trench*, dig*, excavat*'],
  ['pool', 'cyan', 'pool, spa, pond'],

  // Building and remodelling
  ['hammer', 'rose', 'demolition, demo, tear out'],
  ['view-grid-outline', 'cyan', 'tile, tiling, backsplash, grout*, regrout*'],
  ['floor-plan', 'amber', 'floor*, hardwood, laminate, vinyl plank, lvp, carpet, design, layout'],
  ['wardrobe-outline', 'orange', 'cabinet*, closet, shelf, shelves, shelving, pantry'],
  ['television', 'slate', 'tv, television'],
  ['mirror-rectangle', 'violet', 'mirror, picture'],
  ['wall-sconce-flat-outline', 'slate', 'ceiling'],
  ['texture', 'blue', 'drywall, sheetrock, plaster, patch*, wall, siding, sanding, prep*'],
  ['hand-saw', 'amber', 'framing, frame, carpent*, lumber, stud, beam, joist, wood'],
  ['silverware-fork-knife', 'orange', 'kitchen'],
  ['shower', 'blue', 'bath, bathroom'],
  ['bed-outline', 'violet', 'bedroom'],
  ['office-building-outline', 'slate', 'office, commercial, janitorial'],

  // Work of any trade
  ['broom', 'cyan', 'clean*, sweep*, dust*, mop*, wash*'],
  [
    'clipboard-search-outline',
    'violet',
    'inspect*, diagnos*, assess*, test*, troubleshoot*, consult*, audit, service call',
  ],
  ['account-hard-hat', 'amber', 'supervis*, management, crew, foreman, helper, apprentice, contractor'],
  ['ladder', 'orange', 'ladder, scaffold*, lift, rental, equipment'],
  ['screwdriver', 'blue', 'assembl*, mount*, hang*, handy*'],
  ['screw-machine-flat-top', 'slate', 'material, part, fastener, screw, nail'],
  ['lightning-bolt-outline', 'amber', 'electric*, panel, power'],
  ['pipe-wrench', 'blue', 'plumb*, water, fixture'],
  ['home-outline', 'green', 'home, house, room, interior, exterior, addition, basement, remodel*, renovat*'],
  ['wrench', 'green', 'labor, labour, install*, hour, hourly'],
  ['hammer-wrench', 'orange', 'repair*, fix*, replac*, tune up, maintenance, service'],
  ['package-variant-closed', 'green', 'kit, package, bundle'],
] as const satisfies readonly Row[];
