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
		email, err := tx.consumeSignInCode(code)
		if err != nil {
			return err
		}
		user, err := tx.lockOrCreateUser(email, profile)
		if err != nil {
			return err
		}
		hasCancelledDeletion := false
		if !user.EmailVerified {
			if hasCancelledDeletion, err = tx.claimAccount(user); err != nil {
				return err
			}
		}
		session, err = tx.createSession(Session{UserID: user.ID, FromSignInCode: true, HasCancelledDeletion: hasCancelledDeletion})
		return err
	})
	return session, err
}

// VerifyEmail consumes code and ends nothing: the caller holds both the account and its mailbox.
func (s *Store) VerifyEmail(ctx context.Context, userID uuid.UUID, code domain.Code) error {
	return s.runTransaction(ctx, func(tx *Transaction) error {
		email, err := tx.consumeSignInCode(code)
		if err != nil {
			return err
		}
		isOwnAddress, err := tx.markEmailVerified(userID, email)
		if err == nil && !isOwnAddress {
			return domain.NewInvalidCodeError()
		}
		return err
	})
}

// consumeSignInCode returns the address that code was mailed to.
func (tx *Transaction) consumeSignInCode(code domain.Code) (string, error) {
	var consumed SignInCode
	deletion := tx.db.Clauses(clause.Returning{}).Where("code_hash = ? AND expires_at > ?", code.Hash(), tx.now).Delete(&consumed)
	if deletion.Error != nil {
		return "", fmt.Errorf("consume sign-in code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return "", domain.NewInvalidCodeError()
	}
	return consumed.Email, nil
}

// lockOrCreateUser returns the account of an address whose owner has just proved it. A new one is verified.
func (tx *Transaction) lockOrCreateUser(email string, profile *api.NewProfile) (User, error) {
	var user User
	if err := tx.db.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("lock user by email: %w", err)
	}
	if user.ID != uuid.Nil {
		return user, nil
	}
	if profile == nil {
		return User{}, domain.Errorf(domain.CodeProfileRequired, "the address has no account; repeat the request with profile")
	}
	user = newUser(email, *profile, tx.now)
	user.EmailVerified = true
	return user, tx.insertUser(user)
}

// claimAccount gives an unverified account to the owner of its address. The registrant may be someone else, so their
// password, sessions and deletion request end. They may also be the same person, so the cancellation is mailed.
func (tx *Transaction) claimAccount(user User) (hasCancelledDeletion bool, err error) {
	// Revoking the sessions first waits for a deletion request that one of them is filing.
	if err := tx.replaceCredentials(user.ID, uuid.Nil, columnChanges{"email_verified": true, "password_hash": nil}); err != nil {
		return false, err
	}
	hasCancelledDeletion, err = deleteDeletionRequest(tx.db, user.ID)
	if err != nil || !hasCancelledDeletion {
		return false, err
	}
	return true, tx.enqueueMail(user.Email, user.Language, mail.Content{Kind: mail.KindDeletionCancelled}, noticeLifetime)
}
