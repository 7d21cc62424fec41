export const CREATE_SCHEMA = `
CREATE TABLE gear (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  kind TEXT NOT NULL CHECK (kind IN ('shoe', 'other')),
  startDistanceM INTEGER NOT NULL CHECK (startDistanceM >= 0),
  limitM INTEGER CHECK (limitM > 0),
  isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1)),
  retired INTEGER NOT NULL CHECK (retired IN (0, 1)),
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  CHECK (NOT isDefault OR (kind = 'shoe' AND NOT retired))
) STRICT;
CREATE UNIQUE INDEX singleDefaultShoe ON gear (isDefault) WHERE isDefault;

CREATE TABLE weightEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  weightG INTEGER NOT NULL CHECK (weightG BETWEEN 20000 AND 400000),
  note TEXT NOT NULL
) STRICT;

CREATE TABLE plans (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  startDate TEXT NOT NULL,
  weeks INTEGER NOT NULL CHECK (weeks BETWEEN 1 AND 52),
  status TEXT NOT NULL CHECK (status IN ('draft', 'active', 'completed', 'archived')),
  createdAt TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX singleActivePlan ON plans (status) WHERE status = 'active';

CREATE TABLE planDays (
  id TEXT PRIMARY KEY,
  planId TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  "order" INTEGER NOT NULL CHECK ("order" >= 0),
  type TEXT NOT NULL CHECK (type IN ('easy', 'tempo', 'intervals', 'long', 'rest', 'cross')),
  targetDistanceM INTEGER CHECK (targetDistanceM > 0),
  targetDurationS INTEGER CHECK (targetDurationS > 0),
  note TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'skipped', 'missed')),
  CHECK (type <> 'rest' OR status = 'pending')
) STRICT;
CREATE INDEX planDaysByPlan ON planDays (planId, status, type);
CREATE INDEX planDaysByDate ON planDays (date);

CREATE TABLE runs (
  id TEXT PRIMARY KEY,
  startedAt TEXT NOT NULL,
  date TEXT NOT NULL AS (substr(startedAt, 1, 10)) STORED,
  distanceM INTEGER NOT NULL CHECK (distanceM BETWEEN 10 AND 500000),
  durationS INTEGER NOT NULL CHECK (durationS BETWEEN 1 AND 172800),
  paceSPerKm INTEGER NOT NULL AS (CAST(round(durationS * 1000.0 / distanceM) AS INTEGER)) STORED,
  calories INTEGER NOT NULL CHECK (calories >= 0),
  caloriesManual INTEGER NOT NULL CHECK (caloriesManual IN (0, 1)),
  gearId TEXT REFERENCES gear (id) ON DELETE SET NULL,
  notes TEXT NOT NULL CHECK (length(notes) <= 1000),
  feel INTEGER CHECK (feel BETWEEN 1 AND 5),
  planDayId TEXT REFERENCES planDays (id) ON DELETE SET NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (paceSPerKm BETWEEN 90 AND 3600),
  CHECK (NOT caloriesManual OR calories <= 50000)
) STRICT;
CREATE UNIQUE INDEX singleRunPerPlanDay ON runs (planDayId) WHERE planDayId IS NOT NULL;
CREATE INDEX runsByDate ON runs (date, distanceM);
CREATE INDEX runsByDistance ON runs (distanceM);
CREATE INDEX runsByGear ON runs (gearId, distanceM);

-- One index per pace record, so that each record is the first entry of its index.
CREATE INDEX runsByPaceFrom1000 ON runs (1.0 * durationS / distanceM) WHERE distanceM >= 1000;
CREATE INDEX runsByPaceFrom5000 ON runs (1.0 * durationS / distanceM) WHERE distanceM >= 5000;
CREATE INDEX runsByPaceFrom10000 ON runs (1.0 * durationS / distanceM) WHERE distanceM >= 10000;
CREATE INDEX runsByPaceFrom21097 ON runs (1.0 * durationS / distanceM) WHERE distanceM >= 21097;
CREATE INDEX runsByPaceFrom42195 ON runs (1.0 * durationS / distanceM) WHERE distanceM >= 42195;

CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL
    CHECK (kind IN ('weekly_distance', 'monthly_distance', 'runs_per_week', 'race_time')),
  target INTEGER NOT NULL CHECK (target > 0),
  raceDistanceM INTEGER CHECK (raceDistanceM IN (5000, 10000, 21097, 42195)),
  endDate TEXT,
  createdAt TEXT NOT NULL,
  CHECK ((kind = 'race_time') = (raceDistanceM IS NOT NULL))
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('km', 'mi')),
  weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
  weekStart INTEGER NOT NULL CHECK (weekStart IN (1, 7)),
  language TEXT NOT NULL,
  lockEnabled INTEGER NOT NULL CHECK (lockEnabled IN (0, 1)),
  weeklyGoalId TEXT REFERENCES goals (id) ON DELETE SET NULL
) STRICT;
`;
