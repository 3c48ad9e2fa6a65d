export const CREATE_SCHEMA: string[] = [
    `CREATE TABLE props (
        id TEXT PRIMARY KEY,
        calibration TEXT CHECK (calibration IS NULL OR json_valid(calibration)),
        calibrated_at INTEGER
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE tricks (
        id TEXT PRIMARY KEY,
        name TEXT NOT NULL,
        name_key TEXT,
        siteswap TEXT,
        prop_count INTEGER NOT NULL CHECK (prop_count BETWEEN 1 AND 9),
        difficulty TEXT NOT NULL
            CHECK (difficulty IN ('beginner', 'intermediate', 'advanced')),
        has_animation INTEGER NOT NULL,
        built_in INTEGER NOT NULL,
        notes TEXT NOT NULL,
        created_at INTEGER NOT NULL,
        deleted INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE sessions (
        id TEXT PRIMARY KEY,
        trick_id TEXT NOT NULL REFERENCES tricks (id) ON DELETE CASCADE,
        prop_id TEXT NOT NULL REFERENCES props (id),
        started_at INTEGER NOT NULL,
        ended_at INTEGER NOT NULL CHECK (ended_at >= started_at),
        local_date TEXT NOT NULL
    ) STRICT, WITHOUT ROWID`,
    'CREATE INDEX sessions_by_date ON sessions (local_date)',
    'CREATE INDEX sessions_by_trick_and_date ON sessions (trick_id, local_date, prop_id)',
    'CREATE INDEX sessions_by_trick_and_prop ON sessions (trick_id, prop_id, ended_at)',

    `CREATE TABLE attempts (
        id TEXT PRIMARY KEY,
        session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
        trick_id TEXT NOT NULL REFERENCES tricks (id) ON DELETE CASCADE,
        catches INTEGER NOT NULL CHECK (catches >= 0),
        duration_ms INTEGER NOT NULL CHECK (duration_ms >= 0),
        ended_by TEXT NOT NULL
            CHECK (ended_by IN ('drop', 'timeout', 'stop', 'manual')),
        created_at INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX attempts_by_session ON attempts (session_id, catches, duration_ms)',
    'CREATE INDEX attempts_by_trick ON attempts (trick_id, catches)',

    `CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        language TEXT NOT NULL,
        theme TEXT NOT NULL,
        reminder_on INTEGER NOT NULL,
        reminder_time TEXT NOT NULL,
        sensitivity TEXT NOT NULL,
        haptics_on INTEGER NOT NULL,
        selected_trick_id TEXT REFERENCES tricks (id) ON DELETE SET NULL,
        selected_prop_id TEXT NOT NULL REFERENCES props (id)
    ) STRICT`,

    "INSERT INTO props (id) VALUES ('balls'), ('clubs'), ('rings')",
]
