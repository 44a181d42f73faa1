-- +goose Up
-- Tells the phones of a deleted account to remove their copy. id_hash is sha256(uuid_send(users.id)).
CREATE TABLE deleted_accounts (
  id_hash bytea PRIMARY KEY
);
