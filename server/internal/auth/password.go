package auth

import (
	"crypto/rand"
	"fmt"

	"golang.org/x/crypto/bcrypt"

	"standfest/server/internal/domain"
)

// PasswordHasher hashes with bcrypt at a fixed cost.
type PasswordHasher struct {
	cost int
	// placeholderHash makes a login without a stored hash take as long as one with a wrong password.
	placeholderHash string
}

// NewPasswordHasher takes the bcrypt cost.
func NewPasswordHasher(cost int) (*PasswordHasher, error) {
	hasher := &PasswordHasher{cost: cost}
	var err error
	hasher.placeholderHash, err = hasher.HashPassword(rand.Text())
	return hasher, err
}

// HashPassword fails for more than domain.MaxPasswordBytes.
func (h *PasswordHasher) HashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword is false for a nil hash, and for a password that only starts with the right 72 bytes.
func (h *PasswordHasher) VerifyPassword(hash *string, password string) bool {
	if hash == nil {
		hash = &h.placeholderHash
	}
	return bcrypt.CompareHashAndPassword([]byte(*hash), []byte(password)) == nil && len(password) <= domain.MaxPasswordBytes
}
