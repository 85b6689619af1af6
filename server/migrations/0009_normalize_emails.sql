-- Gives stored addresses the form that the Email type produces: NFC, without invisible characters.
-- Of several accounts with one normalized address, the one that already has it keeps it, or else
-- the oldest gets it.
WITH normalized AS (
    SELECT id, created_at, email AS stored_email,
           normalize(regexp_replace(
               email,
               '[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]', '', 'g'
           ), NFC) AS email
    FROM users
), owners AS (
    SELECT DISTINCT ON (email) id, email FROM normalized
    ORDER BY email, email = stored_email DESC, created_at
)
UPDATE users SET email = owners.email
FROM owners
WHERE users.id = owners.id AND users.email <> owners.email
  -- normalize raises an error in any other encoding.
  AND getdatabaseencoding() = 'UTF8';
