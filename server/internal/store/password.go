package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// passwordResetWindow is how long after a sign-in by code the password can be set without the current one.
const passwordResetWindow = time.Hour

// FindRequiredPasswordHash returns the hash that the caller must match to set a password, or nil when none is needed.
func (s *Store) FindRequiredPasswordHash(ctx context.Context, caller Caller) (*string, error) {
	var user User
	err := s.db.WithContext(ctx).Where("NOT EXISTS (SELECT FROM sessions WHERE id = ? AND from_sign_in_code AND created_at > ?)",
		caller.SessionID, s.clock.Now(ctx).Add(-passwordResetWindow)).Find(&user, "id = ?", caller.UserID).Error
	if err != nil {
		return nil, fmt.Errorf("load password of user %s: %w", caller.UserID, err)
	}
	return user.PasswordHash, nil
}

// SetPassword revokes all other sessions. It refuses when the caller's own session was revoked in the meantime.
func (s *Store) SetPassword(ctx context.Context, caller Caller, passwordHash string) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		if err := tx.replaceCredentials(caller.UserID, caller.SessionID, columnChanges{"password_hash": passwordHash}); err != nil {
			return err
		}
		return tx.lockSession(caller)
	})
}

// replaceCredentials writes changes to the user and revokes each session but keptSessionID.
func (tx *Transaction) replaceCredentials(userID, keptSessionID uuid.UUID, changes columnChanges) error {
	if err := tx.db.Model(&User{}).Where("id = ?", userID).UpdateColumns(changes).Error; err != nil {
		return fmt.Errorf("update credentials of user %s: %w", userID, err)
	}
	if err := tx.db.Delete(&Session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("revoke sessions of user %s: %w", userID, err)
	}
	return nil
}
