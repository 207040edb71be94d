-- Up Migration

-- day is the calendar date in America/Bogota. Past days are deleted.
CREATE TABLE daily_counters (
  day date NOT NULL,
  scope text NOT NULL,
  subject text NOT NULL,
  count integer NOT NULL,
  PRIMARY KEY (day, scope, subject)
);
