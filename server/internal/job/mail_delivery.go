package job

import (
	"context"
	"log/slog"
	"time"

	"standfest/server/internal/mail"
	"standfest/server/internal/store"
)

const mailPollInterval = 250 * time.Millisecond

// MailDelivery sends the queued mails of all instances.
type MailDelivery struct {
	Store     *store.Store
	Sender    mail.Sender
	PublicURL string
	Logger    *slog.Logger
}

// Run delivers until ctx ends. A mail that fails stays queued, and the store postpones it.
func (d MailDelivery) Run(ctx context.Context) {
	for {
		if err := d.deliverDueMails(ctx); err != nil && ctx.Err() == nil {
			d.Logger.Warn("reading the mail queue failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(mailPollInterval):
		}
	}
}

func (d MailDelivery) deliverDueMails(ctx context.Context) error {
	for {
		queued, err := d.Store.ClaimMail(ctx)
		if queued == nil {
			return err
		}
		if err := d.deliverMail(ctx, queued); err != nil {
			d.Logger.Warn("sending a mail failed", "mail_id", queued.ID, "kind", queued.Content.Kind, "error", err)
		}
	}
}

func (d MailDelivery) deliverMail(ctx context.Context, queued *store.QueuedMail) error {
	if isSummarized, err := d.Store.ApplyMailLimit(ctx, queued); err != nil || isSummarized {
		return err
	}
	message, err := queued.Content.Compose(queued.Recipient, queued.Language, d.PublicURL)
	if err != nil {
		return err
	}
	if err := d.Sender.Send(ctx, message); err != nil {
		return err
	}
	// A shutdown between the two steps would send the mail twice.
	return d.Store.DeleteMail(context.WithoutCancel(ctx), queued.ID)
}
