-- +goose Up
CREATE TABLE manuals (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders the versions of a document. Unlike a timestamp it has no ties and
    -- does not depend on a clock.
    publication_order bigint GENERATED ALWAYS AS IDENTITY,
    published_at      timestamptz NOT NULL DEFAULT now(),
    document_key      text NOT NULL,
    version           text NOT NULL,
    title             text NOT NULL,
    kind              text NOT NULL CHECK (kind IN ('userManual', 'quickStart')),
    size_bytes        bigint NOT NULL CHECK (size_bytes > 0),
    -- Becomes a file name.
    sha256            text NOT NULL CHECK (sha256 ~ '^[0-9a-f]{64}$'),
    UNIQUE (document_key, version)
);

CREATE TABLE manual_drive_models (
    drive_model text NOT NULL,
    manual_id   uuid NOT NULL REFERENCES manuals ON DELETE CASCADE,
    PRIMARY KEY (drive_model, manual_id)
);

CREATE INDEX manual_drive_models_manual_id_idx ON manual_drive_models (manual_id);

-- +goose Down
DROP TABLE manual_drive_models;
DROP TABLE manuals;
