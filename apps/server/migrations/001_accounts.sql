CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  defaults jsonb NOT NULL,
  -- Numbers this user's writes. Raising it locks the row, so pushes commit in number order.
  last_change_number bigint NOT NULL DEFAULT 0
);

-- Kept for good, so that a phone that comes back years later still learns to wipe itself.
CREATE TABLE deleted_users (
  id uuid PRIMARY KEY,
  deleted_at timestamptz NOT NULL,
  has_files boolean NOT NULL DEFAULT true
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  previous_token_hash text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sign_in_counters (
  key text PRIMARY KEY,
  uses integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The provider's refresh token, encrypted. Apple wants it revoked when the account is deleted.
  sealed_grant text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

-- A person who has been sent to a provider and has not come back yet.
CREATE TABLE provider_visits (
  state_hash text PRIMARY KEY,
  provider text NOT NULL,
  code_challenge text NOT NULL,
  return_to text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The codes that app links carry back from a provider's sign-in.
CREATE TABLE return_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);
