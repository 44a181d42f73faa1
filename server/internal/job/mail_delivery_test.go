package job_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/application"
	"standfest/server/internal/mail"
)

// onceFailingSender fails its first message and passes later ones on.
type onceFailingSender struct {
	mail.Sender
	hasFailed atomic.Bool
}

func (s *onceFailingSender) Send(ctx context.Context, message mail.Message) error {
	if s.hasFailed.CompareAndSwap(false, true) {
		return errors.New("SMTP server is down")
	}
	return s.Sender.Send(ctx, message)
}

func TestFailedMailIsSentOnItsNextAttempt(t *testing.T) {
	server := startServer(t, func(options *application.Options) {
		options.MailSender = &onceFailingSender{Sender: options.MailSender}
	})
	user := server.Register(t, api.RoleForeman)
	user.Post("/auth/magic", apitest.Object{"email": user.Email})
	server.WaitForRows(t, 1, "SELECT FROM queued_mails WHERE attempt_count = 1 AND next_attempt_at > now()")

	server.ExecuteSQL(t, "UPDATE queued_mails SET next_attempt_at = now()")

	require.Len(t, server.TakeMails(t, user.Email), 1)
}

func TestTwoInstancesSendEachMailOnce(t *testing.T) {
	first := startServer(t)
	apitest.StartServer(t, func(options *application.Options) { options.DatabaseURL = first.Options.DatabaseURL })
	user := first.Register(t, api.RoleForeman)

	first.ExecuteSQL(t, `INSERT INTO queued_mails (recipient, language, content, expires_at)
		SELECT $1, 'de', '{"kind": "added_to_site"}', now() + interval '1 hour' FROM generate_series(1, 200)`, user.Email)

	require.Len(t, first.TakeMails(t, user.Email), 200)
}
