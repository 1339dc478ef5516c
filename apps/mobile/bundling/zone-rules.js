const moment = require('moment-timezone/moment-timezone-utils');
const whole = require('moment-timezone/data/packed/latest.json');
const { standIn } = require('./stand-in');

const FIRST_YEAR = 2010;
const LAST_YEAR = 2100;

/** Every zone, without the centuries of clock changes in which no visit or payment falls. */
function recentZoneRules() {
  const zones = whole.zones.map((packed) =>
    moment.tz.pack(moment.tz.filterYears(moment.tz.unpack(packed), FIRST_YEAR, LAST_YEAR)),
  );
  return standIn('zone-rules.json', JSON.stringify({ ...whole, zones }));
}

module.exports = { recentZoneRules };
