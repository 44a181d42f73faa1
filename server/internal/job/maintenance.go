// Package job holds the server's background work: mail delivery and the scheduled maintenance.
package job

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"standfest/server/internal/domain"
	"standfest/server/internal/photo"
	"standfest/server/internal/store"
)

// orphanGracePeriod protects the file of an upload whose row has not been committed yet.
const orphanGracePeriod = 24 * time.Hour

// Maintenance holds the scheduled jobs. Each is idempotent and runs on one instance at a time.
type Maintenance struct {
	Store  *store.Store
	Photos *photo.Storage
	Clock  domain.Clock
	Logger *slog.Logger
}

// Run follows the schedule until ctx ends, then waits for running jobs.
func (m Maintenance) Run(ctx context.Context) {
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range []struct {
		name, schedule string
		run            func(context.Context) error
	}{
		{"delete_expired_rows", "5 * * * *", m.Store.DeleteExpiredRows},
		{"delete_due_accounts", "15 * * * *", m.DeleteDueAccounts},
		{"remove_orphaned_files", "25 2 * * *", m.RemoveOrphanedFiles},
	} {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := m.Store.RunExclusively(ctx, job.name, job.run); err != nil && ctx.Err() == nil {
				m.Logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			panic(err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// DeleteDueAccounts continues past an account that fails; the next run tries that one again.
func (m Maintenance) DeleteDueAccounts(ctx context.Context) error {
	userIDs, err := m.Store.ListUsersDueForDeletion(ctx)
	for _, userID := range userIDs {
		objectKeys, deletionError := m.Store.DeleteAccount(ctx, userID)
		err = errors.Join(err, deletionError, m.removeFiles(objectKeys))
	}
	return err
}

// RemoveOrphanedFiles deletes the files that no photo row names. It keeps files older than the database, so that
// starting on a wrong, empty database cannot erase the photo directory.
func (m Maintenance) RemoveOrphanedFiles(ctx context.Context) error {
	databaseCreatedAt, err := m.Store.GetCreationTime(ctx)
	if err != nil {
		return err
	}
	cutoff := m.Clock.Now(ctx).Add(-orphanGracePeriod)
	err = m.Photos.VisitObjectKeys(databaseCreatedAt, cutoff, func(objectKeys []string) error {
		orphanedKeys, err := m.Store.FilterUnknownObjectKeys(ctx, objectKeys)
		return errors.Join(err, m.removeFiles(orphanedKeys))
	})
	return errors.Join(err, m.Photos.RemoveTemporaryFiles(cutoff))
}

func (m Maintenance) removeFiles(objectKeys []string) (err error) {
	for _, objectKey := range objectKeys {
		err = errors.Join(err, m.Photos.Remove(objectKey))
	}
	return err
}
