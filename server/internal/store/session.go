package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"standfest/server/internal/domain"
)

// sessionRenewalInterval limits the writes that keep a session alive to one a day.
const sessionRenewalInterval = 24 * time.Hour

// Session is what a token names. Deleting the row revokes the token.
type Session struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	FromSignInCode bool
	CreatedAt      time.Time
	ExpiresAt      time.Time
	// HasCancelledDeletion tells the reply what the sign-in did. It is not stored.
	HasCancelledDeletion bool `gorm:"-"`
}

// Caller is the authenticated user of a request.
type Caller struct {
	SessionID uuid.UUID
	UserID    uuid.UUID
	Name      string
	Company   string
}

// CreatePasswordSession signs in a user whose password was checked against user.PasswordHash.
// It refuses when the password was changed or removed in the meantime.
func (s *Store) CreatePasswordSession(ctx context.Context, user User) (session Session, err error) {
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		lookup := tx.db.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
			Find(&User{}, "id = ? AND password_hash = ?", user.ID, user.PasswordHash)
		if lookup.Error != nil {
			return fmt.Errorf("lock user %s: %w", user.ID, lookup.Error)
		}
		if lookup.RowsAffected == 0 {
			return domain.Errorf(domain.CodeInvalidCredentials, "password changed during the login")
		}
		session, err = tx.createSession(Session{UserID: user.ID})
		return err
	})
	return session, err
}

// createSession adds the id and the times to session and inserts it.
func (tx *Transaction) createSession(session Session) (Session, error) {
	session.ID, session.CreatedAt, session.ExpiresAt = uuid.New(), tx.now, tx.now.Add(domain.SessionLifetime)
	if err := tx.db.Create(&session).Error; err != nil {
		return Session{}, fmt.Errorf("insert session of user %s: %w", session.UserID, err)
	}
	return session, nil
}

// AuthenticateSession returns the user of a live session, and renews the session.
func (s *Store) AuthenticateSession(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now(ctx)
	caller := Caller{SessionID: sessionID}
	var expiresAt time.Time
	err := db.Raw(`SELECT u.id, u.name, u.company, s.expires_at FROM sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = ? AND s.expires_at > ?`, sessionID, now).Row().Scan(&caller.UserID, &caller.Name, &caller.Company, &expiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, domain.Errorf(domain.CodeUnauthorized, "session is expired or revoked")
	}
	if err != nil {
		return Caller{}, fmt.Errorf("load session: %w", err)
	}
	if renewedExpiry := now.Add(domain.SessionLifetime); renewedExpiry.Sub(expiresAt) > sessionRenewalInterval {
		if err := db.Model(&Session{}).Where("id = ?", sessionID).Update("expires_at", renewedExpiry).Error; err != nil {
			return Caller{}, fmt.Errorf("renew session of user %s: %w", caller.UserID, err)
		}
	}
	return caller, nil
}

// lockSession delays the revocation of the caller's session until the commit. It refuses when the session is revoked.
func (tx *Transaction) lockSession(caller Caller) error {
	lookup := tx.db.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Find(&Session{}, "id = ?", caller.SessionID)
	if lookup.Error != nil {
		return fmt.Errorf("lock session of user %s: %w", caller.UserID, lookup.Error)
	}
	if lookup.RowsAffected == 0 {
		return domain.Errorf(domain.CodeUnauthorized, "session was revoked during the request")
	}
	return nil
}

// RevokeSession ends one session.
func (s *Store) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&Session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
