// Package auth issues session tokens and hashes passwords.
package auth

import (
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// TokenSigner issues JWTs that name a session row. The row holds the expiry, so a token is never rotated.
type TokenSigner struct {
	secret []byte
	parser *jwt.Parser
}

// NewTokenSigner signs with HMAC-SHA256.
func NewTokenSigner(secret string) *TokenSigner {
	return &TokenSigner{secret: []byte(secret), parser: jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))}
}

// IssueToken returns the bearer token of a session.
func (s *TokenSigner) IssueToken(sessionID uuid.UUID) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID.String()}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// ParseToken checks the signature and returns the session id.
func (s *TokenSigner) ParseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
		return uuid.Nil, fmt.Errorf("parse session token: %w", err)
	}
	return uuid.Parse(claims.ID)
}
