ALTER TABLE users
    -- NULL for an account that signs in only with Google.
    ALTER password_hash DROP NOT NULL,
    -- The `sub` claim of the account's Google ID tokens.
    ADD google_subject text UNIQUE;

-- Makes each Google ID token single-use.
CREATE TABLE used_id_tokens (
    token_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- The code is not stored: it is derived from id and JWT_SECRET. Only a user's newest row is valid.
CREATE TABLE password_resets (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX password_resets_user_id_index ON password_resets (user_id, created_at);

-- Keyed by email instead of user, so that an unknown email behaves like a registered one.
CREATE TABLE failed_logins (
    email_hash bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX failed_logins_email_hash_index ON failed_logins (email_hash, created_at);

CREATE TABLE exports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    status text NOT NULL DEFAULT 'pending',
    created_at timestamptz NOT NULL DEFAULT now()
);
