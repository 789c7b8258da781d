// Command manualserver serves and maintains the catalogue of drive manuals.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: manualserver <command> [flags]

Commands:
  serve      Serve the catalogue over HTTP
  migrate    Apply the pending database migrations
  publish    Add a version of a document
  unpublish  Remove a version of a document

Environment:
  DATABASE_URL       PostgreSQL connection URL (required)
  MANUALS_DIRECTORY  Directory of the PDF files (required by serve and publish)
  LISTEN_ADDRESS     Address for serve (default ` + defaultListenAddress + `)

Run "manualserver <command> --help" for a command's flags.
`

const (
	exitCodeFailure = 1
	exitCodeUsage   = 2
)

// errUsage means that the cause and the usage have already been printed.
var errUsage = errors.New("incorrect usage")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restores the default handlers, so that a second signal ends the process.
	context.AfterFunc(ctx, stop)

	err := runCommand(ctx, os.Args[1:])
	switch {
	case err == nil, errors.Is(err, flag.ErrHelp):
	case errors.Is(err, errUsage):
		os.Exit(exitCodeUsage)
	default:
		fmt.Fprintln(os.Stderr, "manualserver:", err)
		os.Exit(exitCodeFailure)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) == 0 {
		fmt.Fprint(os.Stderr, usage)
		return errUsage
	}
	switch command, commandArgs := args[0], args[1:]; command {
	case "serve":
		return runServe(ctx, commandArgs)
	case "migrate":
		return runMigrate(ctx, commandArgs)
	case "publish":
		return runPublish(ctx, commandArgs)
	case "unpublish":
		return runUnpublish(ctx, commandArgs)
	case "help", "-h", "--help":
		fmt.Print(usage)
		return nil
	default:
		fmt.Fprintf(os.Stderr, "unknown command %q\n\n%s", command, usage)
		return errUsage
	}
}
