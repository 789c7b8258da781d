package main

import (
	"context"
	"flag"
	"fmt"
)

func runMigrate(ctx context.Context, args []string) error {
	if err := parseRequiredFlags(flag.NewFlagSet("migrate", flag.ContinueOnError), args); err != nil {
		return err
	}
	catalogue, err := openCatalogue()
	if err != nil {
		return err
	}
	defer catalogue.Close()

	appliedCount, err := catalogue.Migrate(ctx)
	if err != nil {
		return err
	}
	fmt.Printf("schema is up to date, migrations applied: %d\n", appliedCount)
	return nil
}
