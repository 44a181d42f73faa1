package store

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"standfest/server/api"
	"standfest/server/internal/domain"
	"standfest/server/internal/mail"
)

// SignInCode is a mailed code that has not been used yet.
type SignInCode struct {
	CodeHash  []byte `gorm:"primaryKey"`
	Email     string
	ExpiresAt time.Time
}

// MailSignInCode does the same work for known and unknown addresses. language is used only for an unknown one.
func (s *Store) MailSignInCode(ctx context.Context, email string, language *api.Language) error {
	recipient, err := s.FindUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	if recipient.ID == uuid.Nil {
		recipient.Language = getOrDefault(language, api.LanguageDe)
	}
	return s.runTransaction(ctx, func(tx *Transaction) error {
		code := domain.NewCode()
		if err := tx.db.Create(&SignInCode{CodeHash: code.Hash(), Email: email, ExpiresAt: tx.now.Add(domain.SignInCodeLifetime)}).Error; err != nil {
			return fmt.Errorf("insert sign-in code: %w", err)
		}
		return tx.enqueueMail(email, recipient.Language, mail.Content{Kind: mail.KindSignIn, Code: code}, domain.SignInCodeLifetime)
	})
}

// RedeemSignInCode consumes code and creates a session. A refusal rolls back, and so leaves the code usable.
func (s *Store) RedeemSignInCode(ctx context.Context, code domain.Code, profile *api.NewProfile) (session Session, err error) {
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		var consumed SignInCode
		deletion := tx.db.Clauses(clause.Returning{}).Where("code_hash = ? AND expires_at > ?", code.Hash(), tx.now).Delete(&consumed)
		if deletion.Error != nil {
			return fmt.Errorf("consume sign-in code: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return domain.NewInvalidCodeError()
		}
		userID, err := tx.claimAccount(consumed.Email, profile)
		if err != nil {
			return err
		}
		session, err = tx.createSession(Session{UserID: userID, FromSignInCode: true})
		return err
	})
	return session, err
}

// claimAccount returns the verified account of an address whose owner has just proved it.
func (tx *Transaction) claimAccount(email string, profile *api.NewProfile) (uuid.UUID, error) {
	var user User
	if err := tx.db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&user, "email = ?", email).Error; err != nil {
		return uuid.Nil, fmt.Errorf("lock user by email: %w", err)
	}
	switch {
	case user.EmailVerified:
		return user.ID, nil
	case user.ID != uuid.Nil:
		// Whoever registered the address never proved it, so their password and sessions end.
		return user.ID, tx.replaceCredentials(user.ID, uuid.Nil, columnChanges{"email_verified": true, "password_hash": nil})
	case profile == nil:
		return uuid.Nil, domain.Errorf(domain.CodeProfileRequired, "the address has no account; repeat the request with profile")
	}
	user = newUser(email, *profile, tx.now)
	user.EmailVerified = true
	return user.ID, tx.insertUser(user)
}
