package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"standfest/server/api"
	"standfest/server/internal/domain"
)

const defaultLeadDays = 2

// User is an account with its profile. PasswordHash is nil when it signs in by code only.
type User struct {
	ID                 uuid.UUID
	Email              string
	EmailVerified      bool
	PasswordHash       *string
	Name               string
	Company            string
	Role               api.Role
	Language           api.Language
	NotifyWeekly       bool
	NotifyBeforeExpiry bool
	NotifyLeadDays     int
	NotifyDue          bool
	NotifyOverdue      bool
	NotifyBlockMail    bool
	CreatedAt          time.Time
}

// newUser returns an unverified account without a password and with the default settings.
func newUser(email string, profile api.NewProfile, now time.Time) User {
	return User{
		ID: uuid.New(), Email: email, Name: profile.Name, Company: profile.Company, Role: profile.Role,
		Language: getOrDefault(profile.Language, api.LanguageDe), CreatedAt: now,
		NotifyWeekly: true, NotifyBeforeExpiry: true, NotifyLeadDays: defaultLeadDays,
		NotifyDue: true, NotifyOverdue: true, NotifyBlockMail: true,
	}
}

// RegisterUser creates an account and its first session. email must be normalized.
func (s *Store) RegisterUser(ctx context.Context, email, passwordHash string, profile api.NewProfile) (session Session, err error) {
	err = s.runTransaction(ctx, func(tx *Transaction) error {
		user := newUser(email, profile, tx.now)
		user.PasswordHash = &passwordHash
		if err := tx.insertUser(user); err != nil {
			return err
		}
		session, err = tx.createSession(Session{UserID: user.ID})
		return err
	})
	return session, err
}

func (tx *Transaction) insertUser(user User) error {
	err := tx.db.Create(&user).Error
	if isUniqueViolation(err) {
		return domain.Errorf(domain.CodeEmailTaken, "email already has an account")
	}
	if err != nil {
		return fmt.Errorf("insert user %s: %w", user.ID, err)
	}
	return nil
}

// markEmailVerified changes nothing when email is not the address of userID.
func (tx *Transaction) markEmailVerified(userID uuid.UUID, email string) (isOwnAddress bool, err error) {
	update := tx.db.Model(&User{}).Where("id = ? AND email = ?", userID, email).Update("email_verified", true)
	if update.Error != nil {
		return false, fmt.Errorf("verify address of user %s: %w", userID, update.Error)
	}
	return update.RowsAffected > 0, nil
}

// FindUserByEmail returns the zero User, which has no password, for an unknown address. email must be normalized.
func (s *Store) FindUserByEmail(ctx context.Context, email string) (User, error) {
	return findUserByEmail(s.db.WithContext(ctx), email)
}

func findUserByEmail(db *gorm.DB, email string) (User, error) {
	var user User
	if err := db.Limit(1).Find(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("load user by email: %w", err)
	}
	return user, nil
}

// GetProfile returns the profile of an existing user.
func (s *Store) GetProfile(ctx context.Context, userID uuid.UUID) (api.Profile, error) {
	return loadProfile(s.db.WithContext(ctx), userID)
}

func loadProfile(db *gorm.DB, userID uuid.UUID) (api.Profile, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return api.Profile{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	deletionRequest, err := findDeletionRequest(db, userID)
	if err != nil {
		return api.Profile{}, err
	}
	return api.Profile{
		ID: user.ID, Email: user.Email, EmailVerified: user.EmailVerified, HasPassword: user.PasswordHash != nil,
		Name: user.Name, Company: user.Company, Role: user.Role, Language: user.Language, CreatedAt: user.CreatedAt.UTC(),
		NotifyWeekly: user.NotifyWeekly, NotifyBeforeExpiry: user.NotifyBeforeExpiry, NotifyLeadDays: user.NotifyLeadDays,
		NotifyDue: user.NotifyDue, NotifyOverdue: user.NotifyOverdue, NotifyBlockMail: user.NotifyBlockMail,
		DeletionRequest: deletionRequest,
	}, nil
}

// EditProfile applies edit once.
func (s *Store) EditProfile(ctx context.Context, push Push, edit api.ProfileEdit) error {
	changes := columnChanges{}
	setOptional(changes, "name", edit.Name)
	setOptional(changes, "company", edit.Company)
	setOptional(changes, "role", edit.Role)
	setOptional(changes, "language", edit.Language)
	setOptional(changes, "notify_weekly", edit.NotifyWeekly)
	setOptional(changes, "notify_before_expiry", edit.NotifyBeforeExpiry)
	setOptional(changes, "notify_lead_days", edit.NotifyLeadDays)
	setOptional(changes, "notify_due", edit.NotifyDue)
	setOptional(changes, "notify_overdue", edit.NotifyOverdue)
	setOptional(changes, "notify_block_mail", edit.NotifyBlockMail)

	userID, isRename := push.Author.UserID, edit.Name != nil || edit.Company != nil
	err := s.runTransaction(ctx, func(tx *Transaction) error {
		// Sites are locked before the user, as in DeleteAccount. The push receipt's foreign key locks the user.
		if isRename {
			if err := tx.lockSitesOfMember(userID); err != nil {
				return err
			}
		}
		if err := tx.claimPush(push); err != nil {
			return err
		}
		if err := tx.db.Model(&User{}).Where("id = ?", userID).UpdateColumns(changes).Error; err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		if !isRename {
			return nil
		}
		return tx.updateSitesOfMember(userID)
	})
	if errors.Is(err, errRepeatedPush) {
		return nil
	}
	return err
}

// lockSitesOfMember takes the row locks of lockSite, and no version.
func (tx *Transaction) lockSitesOfMember(userID uuid.UUID) error {
	err := tx.db.Exec("SELECT FROM sites WHERE id IN (SELECT site_id FROM site_members WHERE user_id = ?) ORDER BY id FOR NO KEY UPDATE", userID).Error
	if err != nil {
		return fmt.Errorf("lock sites of user %s: %w", userID, err)
	}
	return nil
}

// updateSitesOfMember re-versions the sites whose documents show the user's name and company. Call it with the user
// locked, so that it includes a site that they have just joined.
func (tx *Transaction) updateSitesOfMember(userID uuid.UUID) error {
	var siteIDs []uuid.UUID
	if err := tx.db.Model(&SiteMember{}).Where("user_id = ?", userID).Order("site_id").Pluck("site_id", &siteIDs).Error; err != nil {
		return fmt.Errorf("list sites of user %s: %w", userID, err)
	}
	for _, siteID := range siteIDs {
		site, err := tx.lockSite(locateSite(siteID))
		if err != nil {
			return err
		}
		if err := site.updateSite(columnChanges{}); err != nil {
			return err
		}
	}
	return nil
}
