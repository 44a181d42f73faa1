package auth

import (
	"context"

	"standfest/server/internal/domain"
	"standfest/server/internal/store"
)

// Authenticator checks session tokens for HTTP requests and live connections.
type Authenticator struct {
	Tokens *TokenSigner
	Store  *store.Store
}

// Authenticate returns the user of token, or an unauthorized Error.
func (a Authenticator) Authenticate(ctx context.Context, token string) (store.Caller, error) {
	sessionID, err := a.Tokens.ParseToken(token)
	if err != nil {
		return store.Caller{}, domain.Errorf(domain.CodeUnauthorized, "bearer token is missing or invalid")
	}
	return a.Store.AuthenticateSession(ctx, sessionID)
}
